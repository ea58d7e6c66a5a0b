/** Shown for a value that is not known. */
export const MISSING_VALUE = '–';

// Constructing an Intl formatter is slow on Hermes, so each is built once.
const formattersByPrecision = new Map<number, Intl.NumberFormat>();
const percentFormatter = new Intl.NumberFormat(undefined, { style: 'percent' });
const inputFormatter = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 6,
  useGrouping: false,
});

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds to `fractionDigits`; the result is never negative zero. */
export function roundNumber(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits)) + 0;
}

/** Formats in the phone's locale, with at most `fractionDigits` decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const formatter =
    formattersByPrecision.get(fractionDigits) ??
    new Intl.NumberFormat(undefined, { maximumFractionDigits: fractionDigits });
  formattersByPrecision.set(fractionDigits, formatter);
  return formatter.format(roundNumber(value, fractionDigits));
}

/** Formats a `percent` of 0 to 100 as a whole percentage. */
export function formatPercent(percent: number | null): string {
  return percent === null
    ? MISSING_VALUE
    : percentFormatter.format(percent / 100);
}

/** Formats the initial text of a number field, which `parseTypedNumber` reads back. */
export function formatNumberInput(value: number): string {
  const text = inputFormatter.format(value);
  // Some locales format with digits other than 0 to 9.
  return parseTypedNumber(text) === null ? String(value) : text;
}

/**
 * Parses a typed number with a decimal point or comma, and an ASCII or Unicode
 * minus. Returns null for any other `text`.
 */
export function parseTypedNumber(text: string): number | null {
  const normalizedText = text
    .trim()
    .replace(/^[\u2212\u2010-\u2014-]\s*/, '-')
    .replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalizedText)
    ? Number(normalizedText)
    : null;
}

/** Like `parseTypedNumber`, but reads "1,500", "1.500" and "1 500" as 1500. */
export function parseGroupedNumber(text: string): number | null {
  const isGrouped = /^[1-9]\d{0,2}([.,'’\s]\d{3})+$/.test(text.trim());
  return parseTypedNumber(isGrouped ? text.replace(/\D/g, '') : text);
}
