/** A hockey year begins in June. */
const FIRST_MONTH = 5;

/** The season being played on `date`, such as "2025–26". */
export function seasonLabelOn(date: Date): string {
  const firstYear = date.getFullYear() - (date.getMonth() < FIRST_MONTH ? 1 : 0);
  return `${firstYear}–${String(firstYear + 1).slice(2)}`;
}

const YEAR_SPAN = /\b((?:19|20)?\d\d)(\s*[-–—/]\s*)((?:19|20)?\d\d)\b/g;
const YEAR = /\b(?:19|20)\d\d\b/;

/** "2025–26", "2025/2026" or "25-26", but not an age group such as "U14-15". */
const findSpan = (label: string) =>
  [...label.matchAll(YEAR_SPAN)].find(
    ([, first, , second]) => (Number(first) + 1) % 100 === Number(second) % 100,
  );

/** The twelve months that a label names, as moments, if it names any. */
export function monthsOfLabel(label: string): { from: number; until: number } | undefined {
  const span = findSpan(label);
  const digits = span?.[1] ?? YEAR.exec(label)?.[0];
  if (!digits) return undefined;
  const year = Number(digits.padStart(4, '20'));
  const month = span ? FIRST_MONTH : 0;
  return { from: Date.UTC(year, month), until: Date.UTC(year + 1, month) - 1 };
}

/** The same label for another year, in the coach's own style. */
export function shiftedLabel(label: string, years: number): string | undefined {
  const shift = (digits = '') =>
    String(Number(digits.padStart(4, '20')) + years).slice(-digits.length);
  const span = findSpan(label);
  if (span) return label.replace(span[0], `${shift(span[1])}${span[2]}${shift(span[3])}`);
  return YEAR.test(label) ? label.replace(YEAR, shift) : undefined;
}
