import { z } from 'zod';

/** Room for stray spaces, and for letters that arrive apart from their accents. */
const rawLimit = (maxLength: number) => 4 * maxLength + 100;

/**
 * Cleans typed text before `schema` checks it. Normalising takes quadratic time on a run of accents,
 * so text that is far past `maxLength` goes to `schema` as it came, to be refused.
 */
export const cleaned = <T extends z.ZodType>(
  maxLength: number,
  clean: (text: string) => unknown,
  schema: T,
) =>
  z.preprocess(
    (value) =>
      typeof value === 'string' && value.trim().length <= rawLimit(maxLength)
        ? clean(value)
        : value,
    schema,
  );

/** Control characters other than tab and line breaks, and halves of surrogate pairs. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const storableText = (label: string, maxLength: number) =>
  z
    .string({
      error: (issue) => `${label} ${issue.input == null ? 'is required' : 'must be text'}`,
    })
    .max(maxLength, `${label} can have at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} contains a character that can’t be saved`);

/** Anything but spaces, joiners, fillers and the blank Braille cell. */
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;

const tidyParagraphs = (text: string) => (VISIBLE.test(text) ? text.normalize('NFC').trim() : '');

const tidyLine = (text: string) => tidyParagraphs(text.replace(/[\s\u200B]+/g, ' '));

export const requiredLine = (label: string, maxLength: number) =>
  cleaned(maxLength, tidyLine, storableText(label, maxLength).min(1, `${label} is required`));

/** Blank stays text. */
export const lineOrBlank = (label: string, maxLength: number) =>
  cleaned(maxLength, tidyLine, storableText(label, maxLength));

export const optionalLine = (label: string, maxLength: number) =>
  cleaned(maxLength, (text) => tidyLine(text) || null, storableText(label, maxLength).nullable());

export const optionalParagraphs = (label: string, maxLength: number) =>
  cleaned(
    maxLength,
    (text) => tidyParagraphs(text) || null,
    storableText(label, maxLength).nullable(),
  );

/** No number or choice is longer. */
const WORD_LENGTH = 20;

/** Reads `#12`, ` 12 `, `07`, `+3` and `−3`. Blank is null; anything else stays text, to be refused. */
function readTypedNumber(typed: string): number | string | null {
  const digits = typed.normalize('NFKC').trim().replace(/^#\s*/, '').replace(/^[−–]/, '-');
  if (digits === '') return null;
  return /^[+-]?\d+$/.test(digits) ? Number(digits) || 0 : typed;
}

export function integerBetween(label: string, min: number, max: number) {
  const error = `${label} must be a whole number from ${min} to ${max}`;
  return z.int({ error }).min(min, error).max(max, error);
}

/** A number as people type it. `blank` is what an empty field stands for. */
export const typedNumber = <T extends z.ZodType>(schema: T, blank: number | null = null) =>
  cleaned(WORD_LENGTH, (typed) => readTypedNumber(typed) ?? blank, schema);

const choiceKey = (text: string) => text.toLowerCase().replace(/[\s_-]/g, '');

/** One of `values`, whatever its case or spacing. */
export const choice = <const T extends readonly string[]>(label: string, values: T) =>
  cleaned(
    WORD_LENGTH,
    (typed) => values.find((value) => choiceKey(value) === choiceKey(typed)) ?? typed,
    z.enum(values, { error: `${label} must be one of ${values.join(', ')}` }),
  );

export const idField = (label: string) =>
  z.guid({ error: `${label} must be a UUID` }).toLowerCase();

export const flag = (label: string) => z.boolean({ error: `${label} must be true or false` });

/** Any ISO 8601 moment with a zone, stored in UTC so that moments sort as text. */
export const moment = (label: string) =>
  z.iso
    .datetime({
      offset: true,
      abort: true,
      error: `${label} must be a date and time, such as 2026-01-31T19:30:00Z`,
    })
    .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()))
    // Checked in UTC, as it is stored: a zone can carry a moment into the next year.
    .refine((text) => /^(19|2\d)/.test(text), `${label} must be in the years 1900 to 2999`);
