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

/** The app's one date formatter, in the device's zone and language. */
export const formatMoment = (moment: string, style: keyof typeof STYLES): string =>
  new Date(moment).toLocaleString(undefined, STYLES[style]);
