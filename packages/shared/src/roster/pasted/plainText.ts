/** Normalising takes quadratic time on a run of accents, and no name has one. */
const ACCENT_RUN = /\p{M}{5,}/gu;
const UNSEEN = /[\p{Default_Ignorable_Code_Point}\p{Cs}\u20E3]|[^\P{Cc}\t\n]/gu;

/** The text with one kind each of line break, space, dash, quote and letter. */
export const plainText = (pasted: string): string =>
  pasted
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(UNSEEN, '')
    .replace(ACCENT_RUN, '')
    .replace(/[‘’‛ʼ´`′]/g, "'")
    .normalize('NFKC')
    .replace(/[^\S\t\n]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[“”„«»]/g, '"');

/** The time and the sender, which chat apps put before a copied message. */
const CHAT_PREFIX =
  /^ {0,3}(\[[^\]\n]{0,20}\d:\d\d[^\]\n]{0,20}\]|\d[\d/.-]{4,9},? \d\d?:\d\d[^-\n]{0,8}-) [^:\n]{1,40}: ?/gm;

export const withoutChatPrefixes = (text: string): string => text.replace(CHAT_PREFIX, '');

const MONTHS = `jan january feb february mar march apr april may jun june jul july aug august sep sept
  september oct october nov november dec december janvier février mars avril mai juin juillet août
  septembre octobre novembre décembre`;
const MONTH = `(?:${MONTHS.split(/\s+/).join('|')})`;
const YEAR = '(?:19|20)\\d\\d(?![-/.]?\\d)';

const CONTACT = [
  /[^\s,;|(<]{1,64}@[^\s,;|]+/,
  /(?:https?:\/\/|www\.)\S+/,
  /\+\d[\d ().-]{6,18}\d/,
  /(?:\b1[.-])?\(?\b\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}\b/,
  /\b\d{3}[ .-]\d{4}\b/,
  /\b0\d(?:[ .]\d\d){4}\b/,
  /\b0\d{2,4} \d{3,7}(?: \d{3,4})?\b/,
];

const FIGURES = [
  new RegExp(`\\b\\d\\d?(?:st|nd|rd|th|er)?[ -]${MONTH}\\.?(?:,? ${YEAR}|-\\d{2,4}\\b)`),
  new RegExp(`\\b${MONTH}\\.? \\d\\d?(?:st|nd|rd|th)?,? ${YEAR}`),
  // Dates, times, averages and heights.
  /\b\d+(?:[-/.:]\d+)+/,
  /\b\d' ?\d\d?"?/,
  // Goals and assists, whose G is no goalie.
  /\b\d+ ?G[ ,/-]{1,3}\d+ ?A\b|\bG:? ?\d+[ ,/-]{1,3}A:? ?\d+/,
];

const anyOf = (patterns: RegExp[]) => new RegExp(patterns.map((p) => p.source).join('|'), 'gi');
const [CONTACTS, DETAILS] = [anyOf(CONTACT), anyOf([...CONTACT, ...FIGURES])];

export const hasContact = (text: string): boolean => text.search(CONTACTS) >= 0;

/** The text without whatever could be taken for part of a name, or for a number, and is neither. */
export const withoutDetails = (text: string): string => text.replace(DETAILS, ' ; ');

export const hasText = (text: string): boolean => /[\p{L}\d]/u.test(text);
