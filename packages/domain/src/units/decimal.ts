const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses typed text with a decimal point or comma. Returns null unless it is exactly one number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
