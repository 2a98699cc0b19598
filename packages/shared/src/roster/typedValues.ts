import { NO_STATS, type Player, type PlayerPatch, type Stats } from '../schemas/player';
import { patched } from '../writes/changes';

/** What only a coach can have typed. When two coaches' values meet, neither is dropped. */
type Typed = Pick<Player, 'notes' | 'stats'>;
type Notes = string | null | undefined;

const linesIn = (notes: Notes) => (notes ? notes.split('\n') : []);

/** `held` without the lines that the writer took out of `was`, and with those that they added. */
function joinedNotes(held: Notes, typed: Notes, was?: Notes): string | null {
  const [heldLines, typedLines, seen] = [linesIn(held), linesIn(typed), new Set(linesIn(was))];
  const [isHeld, isTyped] = [new Set(heldLines), new Set(typedLines)];
  const notes = [
    ...heldLines.filter((line) => isTyped.has(line) || !seen.has(line)),
    ...typedLines.filter((line) => !isHeld.has(line) && !seen.has(line)),
  ]
    .join('\n')
    .trim();
  return notes || null;
}

const namesOf = (stats: Partial<Stats>) => Object.keys(stats) as (keyof Stats)[];

/** "14 GP · -2 +/-", of whichever stats are given. */
export const typedStatsLine = (stats: Partial<Stats>): string =>
  namesOf(stats)
    .map((name) => `${stats[name]} ${name === 'plusMinus' ? '+/-' : name}`)
    .join(' · ');

/** A stat has room for one count, so a count of `rival`'s that gave way goes into the notes. */
function noting(typed: Typed, rival: Stats, names = namesOf(rival)): Typed {
  const displaced = names.filter((name) => rival[name] !== 0 && rival[name] !== typed.stats[name]);
  if (displaced.length === 0) return typed;
  const line = typedStatsLine(Object.fromEntries(displaced.map((name) => [name, rival[name]])));
  return { ...typed, notes: joinedNotes(typed.notes, `Also entered: ${line}`) };
}

/** The notes and stats after an edit, with whatever a colleague typed that the writer hadn't seen. */
export function editedValues(held: Typed, { notes, stats, was = {} }: PlayerPatch): Typed {
  const isUnseen = notes !== undefined && was.notes !== undefined && was.notes !== held.notes;
  const edited = {
    notes: isUnseen ? joinedNotes(held.notes, notes, was.notes) : patched(held, { notes }).notes,
    stats: patched(held.stats, stats),
  };
  const unseen = namesOf(was.stats ?? {}).filter((name) => was.stats?.[name] !== held.stats[name]);
  return noting(edited, held.stats, unseen);
}

/** The notes of both, and the larger of each stat, since counts only grow over a season. */
export function joinedValues(one: Typed, other: Typed): Typed {
  const larger = namesOf(other.stats)
    .filter((name) => Math.abs(other.stats[name]) > Math.abs(one.stats[name]))
    .map((name) => [name, other.stats[name]]);
  const joined = {
    notes: joinedNotes(one.notes, other.notes),
    stats: patched(one.stats, Object.fromEntries(larger)),
  };
  return noting(noting(joined, one.stats), other.stats);
}

/** For each player with a note or a stat, a number that changes with them. */
export const typedDigestsOf = (players: readonly Typed[]): number[] =>
  players
    .filter(({ notes, stats }) => notes || Object.values(stats).some(Boolean))
    .map(({ notes, stats }) => `${namesOf(NO_STATS).map((name) => stats[name])} ${notes}`)
    .map((text) =>
      [...text].reduce((sum, char) => (Math.imul(sum, 31) + char.charCodeAt(0)) | 0, 0),
    );
