import { LIMITS } from '../limits';
import { linesOf, spotsHeldBy, spotsOf } from '../lines/spots';
import { mustBeNew, mustFind, mustFit, Refusal } from '../refusal';
import { jerseyTaken, withNamesake, withStandInJersey } from '../roster/clashes';
import { takenJerseys } from '../roster/jerseys';
import { gamesAfterMerge } from '../roster/mergedGames';
import { playerName } from '../roster/names';
import { onePlayerOf } from '../roster/onePlayer';
import { allIdsOf, withPlacedIds } from '../roster/playerIds';
import { editedValues, typedDigestsOf } from '../roster/typedValues';
import type { Cover } from '../schemas/lateWrites';
import type { LineConfig } from '../schemas/lineConfig';
import {
  NO_STATS,
  type MergeInput,
  type Player,
  type PlayerInput,
  type PlayerPatch,
} from '../schemas/player';
import type { Changes, TeamData } from '../schemas/sync';
import { inSeason, mustBeCovered, patched, type Stamp } from './changes';
import { stampLineConfig } from './lineConfigs';

type RostersAndLines = Pick<TeamData, 'players' | 'lineConfigs'>;

function withFreeJersey(
  players: readonly Player[],
  player: Player,
  { settlesClashes }: Stamp,
  formerJersey?: number,
): Player {
  const others = inSeason(players, player.seasonId).filter(({ id }) => id !== player.id);
  const taken = takenJerseys(others);
  if (player.archived || !taken.has(player.jersey)) return player;
  if (!settlesClashes) throw jerseyTaken(player.jersey);
  return withStandInJersey(player, taken, formerJersey);
}

export const mustHaveRoomForPlayers = (count: number): void =>
  mustFit(count, LIMITS.playersPerSeason, 'players in a season');

export const mustHaveRoomForNotes = ({ notes }: Player): void =>
  mustFit(notes?.length ?? 0, LIMITS.joinedNotesLength, 'characters in a player’s joined notes');

/** The lines that hold a player, with someone else in their spots, or nobody. */
const linesReplacing = (
  lineConfigs: readonly LineConfig[],
  playerId: string,
  replacementId: string | null,
  stamp: Stamp,
): LineConfig[] =>
  lineConfigs
    .filter((config) => spotsHeldBy(config, playerId).length > 0)
    .map((config) => ({
      ...stampLineConfig(config, stamp),
      ...linesOf(spotsOf(withPlacedIds(config, (id) => (id === playerId ? replacementId : id)))),
    }));

export function createPlayer(
  data: Pick<TeamData, 'seasons' | 'players'>,
  input: PlayerInput,
  stamp: Stamp,
): Changes {
  mustFind(data.seasons, input.seasonId, 'season');
  mustBeNew(data.players, input.id);
  const roster = inSeason(data.players, input.seasonId);
  mustHaveRoomForPlayers(roster.length + 1);
  const typed: Player = {
    ...input,
    shoots: input.shoots ?? null,
    notes: input.notes ?? null,
    stats: patched(NO_STATS, input.stats),
    archived: input.archived ?? false,
    callUp: input.callUp ?? false,
    sourcePlayerId: null,
    lineageId: input.id,
    formerIds: [],
    wantedJersey: null,
    namesakeId: null,
    updatedAt: stamp.now,
  };
  const player = withFreeJersey(roster, typed, stamp);
  return { changed: { players: [stamp.settlesClashes ? withNamesake(player, roster) : player] } };
}

/** Notes that were joined may be over the limit. They can be edited, but not made longer. */
export const notesLimitOf = (notes: string | null | undefined): number =>
  Math.max(LIMITS.notesLength, notes?.length ?? 0);

function mustBeTypable(notes: string | null | undefined, seen: string | null): void {
  const limit = notesLimitOf(seen);
  if (notes && notes.length > limit)
    throw new Refusal(400, `Notes can have at most ${limit} characters`, 'notes');
}

export function updatePlayer(
  data: RostersAndLines,
  id: string,
  patch: PlayerPatch,
  stamp: Stamp,
): Changes {
  const before = mustFind(data.players, id, 'player');
  const { was, ...fields } = patch;
  mustBeTypable(patch.notes, was?.notes ?? before.notes);
  const edited = patched(before, {
    ...fields,
    ...editedValues(before, patch),
    // An archived player holds no number, so the stand-in goes, and Restore asks for their own.
    jersey: patch.jersey ?? (patch.archived ? (before.wantedJersey ?? undefined) : undefined),
    wantedJersey: patch.jersey !== undefined || patch.archived ? null : undefined,
    updatedAt: stamp.now,
  });
  mustHaveRoomForNotes(edited);
  const player = withFreeJersey(data.players, edited, stamp, before.jersey);
  const lineConfigs = player.archived ? linesReplacing(data.lineConfigs, id, null, stamp) : [];
  return { changed: { players: [player], lineConfigs } };
}

/** `covers` holds the ids that the player had when the delete was confirmed. */
export function deletePlayer(
  data: RostersAndLines,
  id: string,
  stamp: Stamp,
  { covers, typed }: Cover = {},
): Changes {
  const player = mustFind(data.players, id, 'player');
  mustBeCovered(
    allIdsOf(player),
    covers,
    `A colleague has also added ${playerName(player)}, and the two are now one player`,
  );
  mustBeCovered(
    typedDigestsOf([player]),
    typed,
    `A colleague has since changed the notes or stats of ${playerName(player)}`,
  );
  return {
    changed: { lineConfigs: linesReplacing(data.lineConfigs, id, null, stamp) },
    removed: { players: allIdsOf(player) },
  };
}

/** Those who named `formerId` as their namesake, source or first record, and now name `one`. */
const playersAfterMerge = (players: readonly Player[], formerId: string, one: Player): Player[] =>
  players.flatMap((player) => {
    const { id, namesakeId, sourcePlayerId, lineageId } = player;
    if (id === formerId || id === one.id) return [];
    if (![namesakeId, sourcePlayerId, lineageId].includes(formerId)) return [];
    return {
      ...player,
      namesakeId: namesakeId === formerId ? one.id : namesakeId,
      sourcePlayerId: sourcePlayerId === formerId ? one.id : sourcePlayerId,
      lineageId: lineageId === formerId ? one.lineageId : lineageId,
    };
  });

/** Makes two players one. Only a game's log goes on naming the merged id, and is read through `formerIds`. */
export function mergePlayers(
  data: RostersAndLines & Pick<TeamData, 'games'>,
  id: string,
  { intoId, ifInDoubt }: MergeInput,
  stamp: Stamp,
): Changes {
  const merged = mustFind(data.players, id, 'player');
  const kept = mustFind(data.players, intoId, 'player');
  if (id === intoId) return {};
  if (merged.seasonId !== kept.seasonId)
    throw new Refusal(422, 'Only players of one season can be merged', 'intoId');
  if (ifInDoubt && !merged.namesakeId && !kept.namesakeId)
    throw new Refusal(409, 'A colleague has answered that these are two players', 'ifInDoubt');
  const one = { ...onePlayerOf(kept, merged), updatedAt: stamp.now };
  mustHaveRoomForNotes(one);
  return {
    changed: {
      players: [one, ...playersAfterMerge(data.players, id, one)],
      games: gamesAfterMerge(data.games, [one]),
      lineConfigs: linesReplacing(data.lineConfigs, id, intoId, stamp),
    },
    removed: { players: [id] },
  };
}
