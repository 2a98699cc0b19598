import type { ListedPlayer } from './listed';
import { lookUp } from './vocabulary';

export type Name = Pick<ListedPlayer, 'firstName' | 'lastName'>;

export const namePartOf = lookUp({
  particle: `st ste saint sainte van von der den ter ten de del della des di da das do dos du la le
    el al bin ibn mac mc o`,
  suffix: 'jr sr ii iii iv',
});

/** "St. Pierre" and "van der Berg Jr." are one name each. */
export const countNames = (words: readonly string[]): number =>
  words.filter((word, index) => {
    const part = namePartOf(word);
    return part === 'particle' ? index === words.length - 1 : !part || index === 0;
  }).length;

export const isPlainlySurname = (name: string): boolean =>
  namePartOf(/^\S+(?= )/.exec(name)?.[0] ?? '') === 'particle';

export const isLowerCase = (text: string): boolean =>
  text === text.toLowerCase() && text !== text.toUpperCase();

const isUpperCase = (text: string) => text === text.toUpperCase() && text !== text.toLowerCase();

/** "AJ", "J.P." and "III" are written in capitals. */
const STAYS_UPPER = /^(?:(?:.\.)+.?|[A-Z]J|(?!ST|JR|SR|NG|MC)[^AEIOUY\x80-\uffff]{2}|II+|IV)$/;

const capitalised = (word: string) =>
  STAYS_UPPER.test(word.toUpperCase())
    ? word.toUpperCase()
    : word.toLowerCase().replace(/(^mc|^|[-'.])(.)/gu, (_, before: string, letter: string) => {
        return (before === 'mc' ? 'Mc' : before) + letter.toUpperCase();
      });

/** A name typed all in capitals, or all without, is written as names are. Any other is left alone. */
export function nameOf(first: readonly string[], last: readonly string[]): Name {
  const hasNoCapitals = isLowerCase([...first, ...last].join(''));
  const written = (words: readonly string[]) =>
    (hasNoCapitals || isUpperCase(words.join('')) ? words.map(capitalised) : words).join(' ');
  return { firstName: written(first), lastName: written(last) };
}

/** The first word is the first name, unless capitals mark the surname, as in "TREMBLAY Noah". */
export function splitName(words: readonly string[], isSurnameFirst = false): Name {
  const firstMixed = words.findIndex((word) => !isUpperCase(word));
  const isMarked = words.slice(0, Math.max(firstMixed, 0)).some((word) => /[^.]{3}/.test(word));
  if (isMarked) return nameOf(words.slice(firstMixed), words.slice(0, firstMixed));
  if (isSurnameFirst && words.length > 1) return nameOf(words.slice(-1), words.slice(0, -1));
  return nameOf(words.slice(0, 1), words.slice(1));
}
