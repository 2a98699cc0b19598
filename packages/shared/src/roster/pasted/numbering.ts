import { MAX_JERSEY } from '../../schemas/player';
import { most } from './listed';

/** The numbers that stand in one place on each line of a list. */
export type NumberColumn = readonly (number | undefined)[];

const filled = (column: NumberColumn) => column.filter((number) => number !== undefined);

/** It goes 1, 2, 3, and may start again under a heading or have lost a line in five. */
export function countsLines(column: NumberColumn): boolean {
  const numbers = filled(column);
  const breaks = numbers.filter((number, at) => number !== 1 && number - 1 !== numbers[at - 1]);
  return numbers[0] === 1 && breaks.length * 5 <= numbers.length - 1;
}

/** Ages and games played repeat, and weights pass 99. A list may still have a number twice. */
export function mayBeJerseys(column: NumberColumn): boolean {
  const numbers = filled(column);
  const repeats = numbers.length - new Set(numbers).size;
  return most(numbers, (n) => n <= MAX_JERSEY) && repeats <= Math.max(1, numbers.length / 5);
}

/** The index of the jerseys among a list's columns of numbers, or -1. Stats come after them. */
export function jerseyColumnIn(columns: readonly NumberColumn[]): number {
  const [first = [], second = []] = columns;
  if (!mayBeJerseys(second)) return mayBeJerseys(first) ? 0 : -1;
  const isFirstOther = !mayBeJerseys(first) && columns.length === 2;
  if (isFirstOther || (countsLines(first) && filled(first).length > 1)) return 1;
  return mayBeJerseys(first) ? 0 : -1;
}
