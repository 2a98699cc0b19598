import type { RefusedWrite } from '@hlm/api-client';
import {
  mustFind,
  numberAndName,
  slotOfPlayer,
  type ImportPick,
  type Player,
  type PlayerFields,
  type PlayerPatch,
} from '@hlm/shared';
import { newId } from '../platform/ids';
import { attempt, showToast } from './feedback';
import { editTeam, openTeamData } from './openTeam';
import { useSync, syncClient } from './sync';

export function addPlayer(seasonId: string, fields: PlayerFields): Player {
  const id = newId();
  editTeam({ type: 'createPlayer', body: { ...fields, id, seasonId } });
  return mustFind(openTeamData().players, id, 'player');
}

export function changePlayer(id: string, body: PlayerPatch): void {
  if (Object.keys(body).length > 0) editTeam({ type: 'updatePlayer', id, body });
}

export const removePlayer = (id: string): void => editTeam({ type: 'deletePlayer', id });

export function restorePlayer(player: Player, changes: PlayerPatch = {}): void {
  changePlayer(player.id, { ...changes, archived: false });
  showToast(`Restored ${numberAndName({ ...player, ...changes })}`);
}

/** Archiving clears the player's slots, so Undo puts them back in those that are still empty. */
export function archivePlayer(player: Player, changes: PlayerPatch = {}): void {
  const { id } = player;
  const { team, lineConfigs: linesBefore } = openTeamData();
  changePlayer(id, { ...changes, archived: true });
  const undo = () => {
    syncClient().edit(team.id, { type: 'updatePlayer', id, body: { archived: false } });
    for (const config of useSync.getState().teams[team.id]?.lineConfigs ?? []) {
      const before = linesBefore.find((other) => other.id === config.id);
      const slot = before && slotOfPlayer(before.slots, id);
      if (!slot || config.slots[slot]) continue;
      const body = { slots: { [slot]: id } };
      syncClient().edit(team.id, { type: 'updateLineConfig', id: config.id, body });
    }
  };
  showToast(`Archived ${numberAndName({ ...player, ...changes })}`, {
    label: 'Undo',
    onPress: () => attempt(undo),
  });
}

/** With `refusedKey`, this takes the place of a refused import, and its dependants follow it. */
export function importRoster(seasonId: string, players: ImportPick[], refusedKey?: string): void {
  const edit = { type: 'importPlayers' as const, seasonId, body: { players } };
  if (refusedKey) syncClient().retryRefused(refusedKey, edit);
  else editTeam(edit);
}

export function retryNewPlayer({ key, write }: RefusedWrite, fields: PlayerFields): void {
  if (write.type !== 'createPlayer') return;
  syncClient().retryRefused(key, { ...write, body: { ...write.body, ...fields } });
}

export const retryPlayerChange = (key: string, id: string, body: PlayerPatch): void =>
  syncClient().retryRefused(key, { type: 'updatePlayer', id, body });
