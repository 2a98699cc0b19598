const STYLES = {
  /** "January 2026" */
  month: { month: 'long', year: 'numeric' },
  /** "Sat" */
  weekday: { weekday: 'short' },
  /** "31" */
  dayOfMonth: { day: 'numeric' },
  /** "Jan 31, 2026" */
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  /** "7:30 PM" */
  time: { hour: 'numeric', minute: '2-digit' },
  /** "Sat, Jan 31, 7:30 PM" */
  dateAndTime: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof STYLES;

// Making a formatter is slow, and a list needs hundreds of dates. A coach may change zones, though.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** The app's one date formatter, in the device's zone and language. */
export function formatMoment(moment: string, style: Style): string {
  const key = style + new Date().getTimezoneOffset();
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(new Date(moment));
}
