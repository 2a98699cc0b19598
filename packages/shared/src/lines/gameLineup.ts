import { sortByJersey } from '../roster/jerseys';
import { playerIdResolver, withPlacedIds } from '../roster/playerIds';
import type { Game } from '../schemas/game';
import type { Player } from '../schemas/player';
import type { TeamData } from '../schemas/sync';
import { spotOfPlayer } from './moves';
import { slotOfPlayer } from './slots';
import {
  lineupOf,
  linesOf,
  setOfSpot,
  spareIdsOf,
  SPOT_KEYS,
  spotsOf,
  type Lines,
  type Lineup,
  type Spots,
} from './spots';

type Squad = Pick<TeamData, 'players' | 'lineConfigs'>;

const configOf = ({ lineConfigs }: Squad, game: Game) =>
  lineConfigs.find(({ id }) => id === game.lineConfigId);

const savedLines = (data: Squad, game: Game): Lines =>
  game.playedLines ?? configOf(data, game) ?? linesOf({});

/**
 * A game's players, absent or not, with the numbers that they wear in it. A call-up is one of them
 * if called up for it, or placed in lines that were not made for another game.
 */
export function rosterForGame(data: Squad, game: Game): Player[] {
  const { callUps } = game;
  const placedIds = new Set(Object.values(spotsOf(savedLines(data, game))));
  const areLinesBorrowed = (configOf(data, game)?.madeForGameId ?? game.id) !== game.id;
  const isInGame = ({ id, archived, callUp }: Player) => {
    if (archived && !(game.playedLines && placedIds.has(id))) return false;
    return !callUp || id in callUps || (placedIds.has(id) && !areLinesBorrowed);
  };
  const roster = data.players.filter(
    (player) => player.seasonId === game.seasonId && isInGame(player),
  );
  // A borrowed number goes back to its owner if they come after all.
  const isOwnerHere = (jersey: number) =>
    roster.some(
      (owner) => !owner.callUp && owner.jersey === jersey && !game.absentIds.includes(owner.id),
    );
  return sortByJersey(
    roster.map((player) => {
      const { jersey } = callUps[player.id] ?? {};
      return jersey === undefined || isOwnerHere(jersey) ? player : { ...player, jersey };
    }),
  );
}

/** A game's saved lines, without anyone who is not of the game. */
export function linesForGame(data: Squad, game: Game): Lines {
  const ids = new Set(rosterForGame(data, game).map(({ id }) => id));
  return linesOf(spotsOf(withPlacedIds(savedLines(data, game), (id) => (ids.has(id) ? id : null))));
}

export interface PlannedLineup extends Lineup {
  /** Every skater of the game who has no slot, absent or not. */
  spares: string[];
  players: Record<string, Pick<Player, 'jersey' | 'position'>>;
  /** They keep their slots and their places in units, to take again if they arrive. */
  absentIds: string[];
}

/** The one lineup that a game's page, its line editor and its bench show until the faceoff. */
export function lineupForGame(data: Squad, game: Game): PlannedLineup {
  const roster = rosterForGame(data, game);
  const spots = spotsOf(linesForGame(data, game));
  const { slots, units } = lineupOf(spots);
  const skaterIds = roster.filter(({ position }) => position !== 'G').map(({ id }) => id);
  const absentIds = game.absentIds.map(playerIdResolver(data.players));
  return {
    slots,
    units,
    spares: [...new Set([...spareIdsOf(spots), ...skaterIds])].filter(
      (id) => skaterIds.includes(id) && !slotOfPlayer(slots, id),
    ),
    players: Object.fromEntries(
      roster.map(({ id, jersey, position }) => [id, { jersey, position }]),
    ),
    absentIds: roster.map(({ id }) => id).filter((id) => absentIds.includes(id)),
  };
}

/** The spares to list. A game with a score leaves out those who may have joined the team since. */
export const sparesToList = ({ playedLines }: Game, { spares }: PlannedLineup): string[] =>
  playedLines ? spareIdsOf(playedLines.spareSpots) : spares;

/** The spots as screens show them: those of the absent are open. */
export const withoutAbsent = (spots: Spots, absentIds: readonly string[]): Spots =>
  Object.fromEntries(
    Object.entries(spots).map(([spot, id]) => [spot, id && absentIds.includes(id) ? null : id]),
  );

/**
 * A move made among those spots, as a patch to the saved ones. Whoever moves into an absent
 * player's spot leaves theirs for that player, in case they arrive.
 */
export function keepingAbsent(spots: Spots, absentIds: readonly string[], patch: Spots): Spots {
  const kept = { ...patch };
  for (const spot of SPOT_KEYS) {
    const [holder, comer] = [spots[spot], patch[spot]];
    if (!holder || !comer || !absentIds.includes(holder)) continue;
    const left = spotOfPlayer(spots, comer, setOfSpot(spot));
    if (left && patch[left] === null) kept[left] = holder;
  }
  return kept;
}
