import { jerseyField, type Player } from '../schemas/player';
import { inSeason } from '../writes/changes';
import { haveSameName, isNearMatch } from './clashes';
import { arrivalsOf, planImport } from './importPlan';
import { jerseyTakenMessage, nearestFreeJersey, sortByJersey, takenJerseys } from './jerseys';
import { numberAndName } from './names';

/** What the coach has changed on a row, by the source player's id. */
export type ImportChoices = Record<
  string,
  { ticked?: boolean; typedJersey?: string; isSame?: boolean }
>;

export interface ImportRow {
  source: Player;
  ticked: boolean;
  /** The same person, already in the season. Such a row is never ticked. */
  copy?: Player;
  /** Someone who came into the season another way, and may be this person. */
  namesake?: Player;
  /** The namesake is this person. Such a row is never ticked. */
  isSame?: boolean;
  /** The namesake's name is only near, and the coach has yet to say. `problem` is the question. */
  asksIfSame?: boolean;
  /** The number that the player would get. */
  jersey: number;
  typedJersey?: string;
  /** Why the number can't be used, or an open question. The import waits until no row has one. */
  problem?: string;
  /** A free number, offered to this row alone. */
  suggestion?: number;
}

function numberOf(source: Player, typed = ''): Pick<ImportRow, 'jersey' | 'problem'> {
  if (typed.trim() === '') return { jersey: source.jersey };
  const { data, error } = jerseyField.safeParse(typed);
  return { jersey: data ?? source.jersey, problem: error?.issues[0]?.message };
}

/** By source. Whole names are paired first, and nobody on the roster is taken for two people. */
function namesakesOf(sources: readonly Player[], strangers: readonly Player[]) {
  const unpaired = new Set(strangers);
  const namesakes = new Map<Player, Player>();
  for (const matches of [haveSameName, isNearMatch]) {
    for (const source of sources) {
      const match = !namesakes.has(source) && [...unpaired].find((other) => matches(source, other));
      if (match && unpaired.delete(match)) namesakes.set(source, match);
    }
  }
  return namesakes;
}

function rowOf(
  source: Player,
  namesake: Player | undefined,
  choice: ImportChoices[string] = {},
): ImportRow {
  const row = { source, namesake, jersey: source.jersey };
  const isExact = namesake && haveSameName(source, namesake);
  const isSame = namesake && (choice.isSame ?? (isExact ? !choice.ticked : undefined));
  const { ticked = !source.archived && !source.callUp, typedJersey } = choice;
  if (isSame || !ticked) return { ...row, isSame, ticked: false };
  if (namesake && isSame === undefined)
    return { ...row, ticked, asksIfSame: true, problem: `Is this ${numberAndName(namesake)}?` };
  return { ...row, isSame, ticked, typedJersey, ...numberOf(source, typedJersey) };
}

function rowsOf(sources: Player[], roster: Player[], choices: ImportChoices): ImportRow[] {
  const copies = new Map(roster.map((player) => [player.lineageId, player]));
  const sourceLineages = new Set(sources.map(({ lineageId }) => lineageId));
  const namesakes = namesakesOf(
    sources.filter(({ lineageId }) => !copies.has(lineageId)),
    roster.filter(({ lineageId }) => !sourceLineages.has(lineageId)),
  );
  return sortByJersey(sources).map((source) => {
    const copy = copies.get(source.lineageId);
    if (copy) return { source, copy, ticked: false, jersey: source.jersey };
    return rowOf(source, namesakes.get(source), choices[source.id]);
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
  const arrivals = arrivalsOf({ players: sources }, intoId, picks, '');
  const { copies, clashes } = planImport(roster, intoId, arrivals);
  const clashing = new Set(clashes.map(({ sourcePlayerId }) => sourcePlayerId));
  const taken = takenJerseys([...roster, ...copies]);
  // An unticked player may yet be ticked, so their number is offered last.
  const spokenFor = new Set([...taken, ...sources.map(({ jersey }) => jersey)]);
  return rows.map((row) => {
    const problem = clashing.has(row.source.id) ? jerseyTakenMessage(row.jersey) : row.problem;
    if (!problem || row.asksIfSame) return row;
    const suggestion =
      nearestFreeJersey(row.jersey, spokenFor) ?? nearestFreeJersey(row.jersey, taken);
    if (suggestion !== undefined) [taken, spokenFor].forEach((set) => set.add(suggestion));
    return { ...row, problem, suggestion };
  });
}
