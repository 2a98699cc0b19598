import { covering } from '@hlm/api-client';
import {
  idsOf,
  mustFind,
  numberAndName,
  spotsHeldBy,
  spotsOf,
  linesLeftBy,
  splitSpots,
  type ImportInput,
  type Player,
  type PlayerFields,
  type PlayerPatch,
} from '@hlm/shared';
import { newId } from '../../platform/ids';
import { attempt, showToast } from '../shell/feedback';
import { editTeam, openTeamData } from '../team/openTeam';
import { syncClient, useSync } from '../sync/sync';

export function addPlayer(seasonId: string, fields: PlayerFields): Player {
  const id = newId();
  editTeam({ type: 'createPlayer', body: { ...fields, id, seasonId } });
  return mustFind(openTeamData().players, id, 'player');
}

export function changePlayer(id: string, body: PlayerPatch): void {
  if (Object.keys(body).length > 0) editTeam({ type: 'updatePlayer', id, body });
}

/** Deletes no more than `player` held when the coach was asked. */
export const removePlayer = (player: Player): void =>
  editTeam(
    covering({ type: 'deletePlayer', id: player.id }, { ...openTeamData(), players: [player] }),
  );

export function restorePlayer(player: Player, changes: PlayerPatch = {}): void {
  changePlayer(player.id, { ...changes, archived: false });
  showToast(`Restored ${numberAndName({ ...player, ...changes })}`);
}

/** Archiving clears the player's spots, so Undo puts them back in those that are still empty. */
export function archivePlayer(player: Player, changes: PlayerPatch = {}): void {
  const { id } = player;
  const { team, lineConfigs: linesBefore } = openTeamData();
  // Saved apart, since an archived player's number is never checked.
  changePlayer(id, changes);
  changePlayer(id, { archived: true });
  const undo = () => {
    syncClient().edit(team.id, { type: 'updatePlayer', id, body: { archived: false } });
    for (const config of useSync.getState().teams[team.id]?.lineConfigs ?? []) {
      const before = linesBefore.find((other) => other.id === config.id);
      const open = before ? spotsHeldBy(before, id).filter((spot) => !spotsOf(config)[spot]) : [];
      if (open.length === 0) continue;
      const body = splitSpots(Object.fromEntries(open.map((spot) => [spot, id])));
      syncClient().edit(team.id, { type: 'updateLineConfig', id: config.id, body });
    }
  };
  const archived = `Archived ${numberAndName({ ...player, ...changes })}`;
  const left = linesLeftBy(linesBefore, id);
  showToast(left ? `${archived}. Taken off ${left}` : archived, {
    label: 'Undo',
    onPress: () => attempt(undo),
  });
}

export function importRoster(seasonId: string, body: ImportInput): void {
  editTeam({ type: 'importPlayers', seasonId, body });
  // The checklist showed these namesakes, and ticking them said that they are other people.
  const copyIds = idsOf(body.players);
  for (const { id, namesakeId } of openTeamData().players) {
    if (namesakeId && copyIds.includes(id) && !copyIds.includes(namesakeId))
      changePlayer(id, { namesakeId: null });
  }
}
