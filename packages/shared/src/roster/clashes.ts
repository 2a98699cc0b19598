import { remembered } from '../remembered';
import { Refusal } from '../refusal';
import { MAX_JERSEY, type Player } from '../schemas/player';
import { jerseyTakenMessage } from './jerseys';
import { looseSpelling, playerName } from './names';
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

const isAlike = (one: string, other: string) => looseSpelling(one) === looseSpelling(other);

/** An import compares every name with every other. */
const looseNameOf = remembered((player: Player) => looseSpelling(playerName(player)));

function sameNameIn(players: readonly Player[], player: Player): Player | undefined {
  const name = looseNameOf(player);
  return players.find(
    (other) =>
      other !== player && other.seasonId === player.seasonId && looseNameOf(other) === name,
  );
}

/** Marks a newcomer who has the name of someone on the roster, or their number and half the name. */
export function withNamesake(player: Player, roster: readonly Player[]): Player {
  const namesake =
    sameNameIn(roster, player) ??
    roster.find(
      (other) =>
        !other.archived &&
        other.jersey === player.wantedJersey &&
        (isAlike(other.firstName, player.firstName) || isAlike(other.lastName, player.lastName)),
    );
  return namesake ? { ...player, namesakeId: namesake.id } : player;
}

/** A player about whom staff have something to decide. Who they are comes before their number. */
export type Clash = { player: Player; namesake: Player } | { player: Player; wantedJersey: number };

export function openClashes(players: readonly Player[]): Clash[] {
  const currentId = playerIdResolver(players);
  return players.flatMap((player): Clash[] => {
    const { archived, namesakeId, wantedJersey } = player;
    if (archived) return [];
    // If the one who was meant has been deleted, a third of that name may remain.
    const namesake =
      namesakeId &&
      (players.find((other) => other !== player && other.id === currentId(namesakeId)) ??
        sameNameIn(players, player));
    if (namesake) return [{ player, namesake }];
    return wantedJersey === null ? [] : [{ player, wantedJersey }];
  });
}
