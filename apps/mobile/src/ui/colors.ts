/** Colors of the gradient surfaces, which are dark in both color schemes. */
const GRADIENT_CONTENT_COLORS = {
  onGradient: '#FFFFFF',
  onGradientMuted: '#DCECF3',
  gradientTrack: '#FFFFFF2E',
  gradientHighlight: '#8FE3FF',
};

export const LIGHT_COLORS = {
  background: '#F3F6F8',
  surface: '#FFFFFF',
  surfaceMuted: '#E8EEF2',
  surfaceRaised: '#FFFFFF',
  border: '#DDE5EA',
  controlBorder: '#7F929E',
  text: '#0C1B24',
  textMuted: '#52646F',
  accent: '#0A6A8C',
  onAccent: '#FFFFFF',
  accentSoft: '#DEF0F7',
  success: '#11734A',
  successSoft: '#DFF4E9',
  warning: '#8A5200',
  warningSoft: '#FDF0D5',
  warningFill: '#C77D00',
  critical: '#B72626',
  criticalSoft: '#FDE6E4',
  chartWash: '#0A84B5',
  chartRinse: '#D05A14',
  ...GRADIENT_CONTENT_COLORS,
};

export type ColorName = keyof typeof LIGHT_COLORS;

export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0A1218',
  surface: '#14212A',
  surfaceMuted: '#1D2E39',
  surfaceRaised: '#34495A',
  border: '#263945',
  controlBorder: '#667C8A',
  text: '#EDF4F7',
  textMuted: '#9AADB8',
  accent: '#62CAEE',
  onAccent: '#04222E',
  accentSoft: '#12364A',
  success: '#5FD6A0',
  successSoft: '#11352A',
  warning: '#F4BE5C',
  warningSoft: '#3A2C10',
  warningFill: '#F4BE5C',
  critical: '#FF918A',
  criticalSoft: '#421D1E',
  chartWash: '#4FC1EC',
  chartRinse: '#FFA066',
  ...GRADIENT_CONTENT_COLORS,
};

export const GRADIENTS = {
  accent: ['#0A2F44', '#0A6A8C'],
  critical: ['#4A1214', '#A82424'],
  neutral: ['#26343D', '#52646F'],
} as const;

export type Tone = 'accent' | 'success' | 'warning' | 'critical' | 'neutral';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  critical: { foreground: 'critical', background: 'criticalSoft' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
};
