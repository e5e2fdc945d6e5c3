const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/

/** Reads a typed number with a decimal point or comma. Anything else, blank included, is NaN and never a guess. */
export function parseDecimal(text: string): number {
  const plain = text.trim().replace(',', '.').replace('\u2212', '-')

  return DECIMAL.test(plain) ? Number(plain) : NaN
}
