import { remembered } from '../remembered';
import { Refusal } from '../refusal';
import { MAX_JERSEY, type Player } from '../schemas/player';
import { inSeason } from '../writes/changes';
import { jerseyTakenMessage, nearestFreeJersey, takenJerseys } from './jerseys';
import { hasFullName, looseSpelling, playerName } from './names';
import { playerIdResolver } from './playerIds';

export const jerseyTaken = (jersey: number) =>
  new Refusal(409, jerseyTakenMessage(jersey), 'jersey');

/**
 * A player whose number is taken wears another until someone decides: the one they had, or else the
 * highest that is free, which the players typed in after them are the least likely to want.
 */
export function withStandInJersey(
  player: Player,
  taken: ReadonlySet<number>,
  formerJersey = MAX_JERSEY,
): Player {
  const highestFirst = Array.from({ length: MAX_JERSEY + 1 }, (_, index) => MAX_JERSEY - index);
  const jersey = [formerJersey, ...highestFirst].find((number) => !taken.has(number));
  if (jersey === undefined) throw jerseyTaken(player.jersey);
  return { ...player, jersey, wantedJersey: player.jersey };
}

/** An import compares every name with every other. */
const looseNamesOf = remembered((player: Player) => ({
  whole: looseSpelling(playerName(player)),
  first: hasFullName(player) && looseSpelling(player.firstName),
  last: looseSpelling(player.lastName),
}));

export const haveSameName = (one: Player, other: Player): boolean =>
  looseNamesOf(one).whole === looseNamesOf(other).whole;

/** `other` wears the newcomer's number and has half their name, or is known by that half alone. */
export function isNearMatch(newcomer: Player, other: Player): boolean {
  if (other.archived) return false;
  const [own, theirs] = [looseNamesOf(newcomer), looseNamesOf(other)];
  if (!theirs.first) return theirs.last === own.first || theirs.last === own.last;
  const sharesHalf = theirs.last === own.last || theirs.first === (own.first || own.last);
  return sharesHalf && other.jersey === (newcomer.wantedJersey ?? newcomer.jersey);
}

const sameNameIn = (players: readonly Player[], player: Player) =>
  players.find(
    (other) =>
      other !== player && other.seasonId === player.seasonId && haveSameName(other, player),
  );

/** Marks a newcomer who may be someone on the roster. */
export function withNamesake(player: Player, roster: readonly Player[]): Player {
  const namesake = sameNameIn(roster, player) ?? roster.find((other) => isNearMatch(player, other));
  return namesake ? { ...player, namesakeId: namesake.id } : player;
}

/** A player about whom staff have something to decide. Who they are comes before their number. */
export type Clash =
  | { player: Player; namesake: Player }
  /** `suggestion` is a free number that is offered to nobody else. */
  | { player: Player; wantedJersey: number; suggestion: number };

export function openClashes(players: readonly Player[]): Clash[] {
  const currentId = playerIdResolver(players);
  const offered: Player[] = [];
  return players.flatMap((player): Clash[] => {
    const { archived, namesakeId, wantedJersey } = player;
    if (archived) return [];
    // If the one who was meant has been deleted, a third of that name may remain.
    const namesake =
      namesakeId &&
      (players.find((other) => other !== player && other.id === currentId(namesakeId)) ??
        sameNameIn(players, player));
    if (namesake) return [{ player, namesake }];
    if (wantedJersey === null) return [];
    const others = inSeason([...players, ...offered], player.seasonId);
    const taken = takenJerseys(others.filter((other) => other !== player));
    const free = taken.has(wantedJersey) ? nearestFreeJersey(wantedJersey, taken) : wantedJersey;
    const suggestion = free ?? player.jersey;
    offered.push({ ...player, jersey: suggestion });
    return [{ player, wantedJersey, suggestion }];
  });
}
