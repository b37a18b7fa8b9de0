export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { tile: 12, field: 16, button: 18, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;

export const BUTTON_HEIGHT = 56;

export const CARD_SHADOW = '0 1px 2px rgba(12, 27, 36, 0.06)';
