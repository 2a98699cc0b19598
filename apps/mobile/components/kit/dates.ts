import { startOfToday, useToday } from '../../hooks/useToday';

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

export type FormatMoment = (moment: string, style: Style) => string;

// Making a formatter is slow, and a list needs hundreds of dates. Each keeps the zone it was made in.
const formatters = new Map<string, Intl.DateTimeFormat>();

const formatterOn =
  (today: number): FormatMoment =>
  (moment, style) => {
    const key = style + today;
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, STYLES[style]);
    formatters.set(key, formatter);
    return formatter.format(new Date(moment));
  };

/** Dates for the screen, in the device's language and zone. They are redrawn when the zone changes. */
export const useFormatMoment = (): FormatMoment => formatterOn(useToday());

/** The same, for text that an action makes. */
export const formatMoment: FormatMoment = (moment, style) =>
  formatterOn(startOfToday())(moment, style);
