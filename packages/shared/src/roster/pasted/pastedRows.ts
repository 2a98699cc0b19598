import { MAX_JERSEY, playerFields, playerSchema, NO_STATS } from '../../schemas/player';
import type { Player, Position } from '../../schemas/player';
import type { ImportInput } from '../../schemas/rosterImport';
import { previewImport, type ImportChoices, type ImportRow } from '../importPreview';
import { importOfRows } from '../importSelection';
import { takenJerseys } from '../jerseys';
import type { PastedLine } from './readPastedList';

/** What the coach has put right on a line. A line that was passed over can be made a player. */
export type PastedFix = Partial<Pick<Player, 'firstName' | 'lastName' | 'position'>> & {
  isPlayer?: true;
};

export interface PastedEdits {
  /** By the line's key. */
  fixes: Record<string, PastedFix>;
  choices: ImportChoices;
  /** The list gives last names first, with nothing to show it. */
  isSwapped?: boolean;
}

export interface PastedRow extends ImportRow {
  lineKey: string;
  /** What the list didn't say, and the coach hasn't either. */
  guesses: ('number' | 'position')[];
  /** The half of the name that `problem` is about. */
  badName?: 'firstName' | 'lastName';
}

const PASTED_SEASON = 'pasted';
const FNV_PRIME = 0x1000000000000000000013bn;
const FORWARDS_IN_TURN: Position[] = ['LW', 'C', 'RW'];
const nameFields = playerFields.pick({ firstName: true, lastName: true });

/**
 * A line has the same id whoever pastes it into the season, and so its player is imported once.
 * It is the line's 128-bit FNV-1a hash.
 */
function idOf(seasonId: string, key: string): string {
  let hash = 0x6c62272e07bb014262b821756295c58dn;
  for (const character of key + seasonId)
    hash = BigInt.asUintN(128, (hash ^ BigInt(character.charCodeAt(0))) * FNV_PRIME);
  const digits = hash.toString(16).padStart(32, '0');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

const NOBODY = playerSchema.parse({
  ...{ id: '', lineageId: '', seasonId: PASTED_SEASON, firstName: '', lastName: '', jersey: 0 },
  ...{ position: 'C', shoots: null, notes: null, stats: NO_STATS, archived: false },
  ...{ sourcePlayerId: null, updatedAt: '' },
});

export const isListedPlayer = (
  { key, isPlayer }: PastedLine,
  fixes: PastedEdits['fixes'],
): boolean => isPlayer || !!fixes[key]?.isPlayer;

/** The lines' players, as if they were an earlier season's, with guesses where the list is silent. */
function sourcesOf(lines: PastedLine[], roster: Player[], intoId: string, edits: PastedEdits) {
  const taken = takenJerseys(roster);
  for (const { player } of lines) if (player.jersey !== undefined) taken.add(player.jersey);
  for (const { typedJersey } of Object.values(edits.choices)) taken.add(Number(typedJersey));
  const free = Array.from({ length: MAX_JERSEY }, (_, at) => at + 1).filter((n) => !taken.has(n));
  let turn = 0;
  return lines.map(({ key, player }) => {
    const id = idOf(intoId, key);
    const { isPlayer: _, ...fix } = edits.fixes[key] ?? {};
    const { firstName, lastName, jersey = free.shift() ?? 0, shoots = null } = player;
    const isSwapped = edits.isSwapped && firstName && lastName;
    const name = isSwapped ? { firstName: lastName, lastName: firstName } : { firstName, lastName };
    const listed = player.position === 'F' ? undefined : player.position;
    const position = listed ?? (FORWARDS_IN_TURN[turn++ % FORWARDS_IN_TURN.length] as Position);
    const source: Player = {
      ...NOBODY,
      id,
      lineageId: id,
      ...name,
      jersey,
      position,
      shoots,
      ...fix,
    };
    const guesses: PastedRow['guesses'] = [];
    if (player.jersey === undefined && !edits.choices[id]?.typedJersey?.trim())
      guesses.push('number');
    if (!listed && !fix.position) guesses.push('position');
    return { lineKey: key, source, guesses, isNumbered: player.jersey !== undefined };
  });
}

function withNameChecked(row: PastedRow): PastedRow {
  const issue = row.ticked ? nameFields.safeParse(row.source).error?.issues[0] : undefined;
  if (!issue || row.asksIfSame) return row;
  const problem = [issue.message, row.problem].filter(Boolean).join('. ');
  return { ...row, problem, badName: issue.path[0] as PastedRow['badName'] };
}

/** The import's checklist for a pasted list, in the list's order. */
export function previewPasted(
  lines: readonly PastedLine[],
  into: { id: string; roster: Player[] },
  edits: PastedEdits,
): PastedRow[] {
  const listed = lines.filter((line) => isListedPlayer(line, edits.fixes));
  const pasted = sourcesOf(listed, into.roster, into.id, edits);
  const sources = pasted.map(({ source }) => source);
  // A number that nobody can wear is refused as if the coach had typed it.
  const choices = { ...edits.choices };
  for (const { id, jersey } of sources) {
    if (jersey > MAX_JERSEY && !choices[id]?.typedJersey?.trim())
      choices[id] = { ...choices[id], typedJersey: String(jersey) };
  }
  const seasons = { fromId: PASTED_SEASON, intoId: into.id };
  const rows = previewImport([...sources, ...into.roster], seasons, choices);
  const rowOf = new Map(rows.map((row) => [row.source.id, row]));
  return pasted.map(({ lineKey, source, guesses, isNumbered }) => {
    const row = rowOf.get(source.id) as ImportRow;
    const typedJersey = row.ticked ? edits.choices[source.id]?.typedJersey : undefined;
    // A guess is no number that the player ever wore.
    const { jersey } = isNumbered ? source : (row.copy ?? row);
    const shown = isNumbered ? row : { ...row, jersey, source: { ...source, jersey } };
    return withNameChecked({ ...shown, typedJersey, lineKey, guesses });
  });
}

/** The import of a pasted list's rows. It holds nothing of the text but the players' own fields. */
export function importOfPasted(rows: readonly PastedRow[], newId: () => string): ImportInput {
  const checked = rows.flatMap((row) => {
    const name = nameFields.safeParse(row.source).data;
    const jersey = Math.min(row.jersey, MAX_JERSEY);
    return name ? { ...row, jersey, source: { ...row.source, ...name, jersey } } : [];
  });
  const { players } = importOfRows(checked, [], newId);
  return { players: players.map(({ sourcePlayerId: _, ...pick }) => pick) };
}
