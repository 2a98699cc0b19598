import { jerseyField, type Player } from '../schemas/player';
import { inSeason } from '../writes/changes';
import { planImport } from './importPlan';
import { jerseyTakenMessage, nearestFreeJersey, sortByJersey, takenJerseys } from './jerseys';
import { looseSpelling, playerName } from './names';

/** What the coach has changed on a row, by the source player's id. */
export type ImportChoices = Record<string, { ticked?: boolean; typedJersey?: string }>;

export interface ImportRow {
  source: Player;
  ticked: boolean;
  /** The same person, already in the season. Such a row is never ticked. */
  copy?: Player;
  /** Someone of the same name who came into the season another way. */
  namesake?: Player;
  /** The number that the player would get. */
  jersey: number;
  typedJersey?: string;
  /** Why the number can't be used. The import waits until no row has one. */
  problem?: string;
  /** A free number, offered to this row alone. */
  suggestion?: number;
}

function numberOf(source: Player, typed = ''): Pick<ImportRow, 'jersey' | 'problem'> {
  if (typed.trim() === '') return { jersey: source.jersey };
  const { data, error } = jerseyField.safeParse(typed);
  return { jersey: data ?? source.jersey, problem: error?.issues[0]?.message };
}

function rowsOf(sources: Player[], roster: Player[], choices: ImportChoices): ImportRow[] {
  const copies = new Map(roster.map((player) => [player.lineageId, player]));
  const sourceLineages = new Set(sources.map(({ lineageId }) => lineageId));
  const unrelated = new Map(
    roster
      .filter(({ lineageId }) => !sourceLineages.has(lineageId))
      .map((player) => [looseSpelling(playerName(player)), player]),
  );
  return sortByJersey(sources).map((source) => {
    const copy = copies.get(source.lineageId);
    if (copy) return { source, copy, ticked: false, jersey: source.jersey };
    const namesake = unrelated.get(looseSpelling(playerName(source)));
    const { ticked = !source.archived && !source.callUp && !namesake, typedJersey } =
      choices[source.id] ?? {};
    if (!ticked) return { source, namesake, ticked, jersey: source.jersey };
    return { source, namesake, ticked, typedJersey, ...numberOf(source, typedJersey) };
  });
}

/** Of two who want one number, it stays with the player who last wore it. */
const claimRank = ({ source, jersey }: ImportRow) =>
  jersey !== source.jersey ? 2 : Number(source.archived);

/** The checklist for importing one season's players into another. */
export function previewImport(
  players: readonly Player[],
  { fromId, intoId }: { fromId: string; intoId: string },
  choices: ImportChoices = {},
): ImportRow[] {
  const sources = inSeason(players, fromId);
  const roster = inSeason(players, intoId);
  const rows = rowsOf(sources, roster, choices);
  const claims = rows
    .filter(({ ticked, problem }) => ticked && !problem)
    .sort((a, b) => claimRank(a) - claimRank(b));
  const picks = claims.map(({ source: { id }, jersey }) => ({
    id: `copy of ${id}`,
    sourcePlayerId: id,
    jersey,
  }));
  const { copies, clashes } = planImport({ players: [...sources, ...roster] }, intoId, picks, '');
  const clashing = new Set(clashes.map(({ sourcePlayerId }) => sourcePlayerId));
  const taken = takenJerseys([...roster, ...copies]);
  // An unticked player may yet be ticked, so their number is offered last.
  const spokenFor = new Set([...taken, ...sources.map(({ jersey }) => jersey)]);
  return rows.map((row) => {
    const problem = clashing.has(row.source.id) ? jerseyTakenMessage(row.jersey) : row.problem;
    if (!problem) return row;
    const suggestion =
      nearestFreeJersey(row.jersey, spokenFor) ?? nearestFreeJersey(row.jersey, taken);
    if (suggestion !== undefined) [taken, spokenFor].forEach((set) => set.add(suggestion));
    return { ...row, problem, suggestion };
  });
}
