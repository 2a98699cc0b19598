import type { SyncState } from '@hlm/api-client';
import {
  changedSlots,
  freeLinesName,
  inSeason,
  mustFind,
  type Game,
  type LineConfigInput,
  type LineConfigPatch,
  type SlotKey,
  type Slots,
} from '@hlm/shared';
import { newId } from '../platform/ids';
import { useAccount } from './account';
import { editTeam, openTeamData, useOpenTeam } from './openTeam';
import { useSync } from './sync';

export const gamesUsing = (games: readonly Game[], lineConfigId: string): Game[] =>
  games.filter((game) => game.lineConfigId === lineConfigId);

export function addLines(fields: Omit<LineConfigInput, 'id'>): string {
  const id = newId();
  editTeam({ type: 'createLineConfig', body: { ...fields, id } });
  return id;
}

export const changeLines = (id: string, body: LineConfigPatch): void =>
  editTeam({ type: 'updateLineConfig', id, body });

export const removeLines = (id: string): void => editTeam({ type: 'deleteLineConfig', id });

export function duplicateLines(id: string): void {
  const { lineConfigs } = openTeamData();
  const { seasonId, name, kind, slots, units } = mustFind(lineConfigs, id, 'line configuration');
  const taken = inSeason(lineConfigs, seasonId).map((other) => other.name);
  addLines({ seasonId, kind, slots, units, name: freeLinesName(name, ' copy', taken) });
}

export const attachLines = (gameId: string, lineConfigId: string | null): void =>
  editTeam({ type: 'updateGame', id: gameId, body: { lineConfigId } });

/** Answers the new configuration's id, or nothing if `game` is out of date, as on a second tap. */
export function giveOwnLines(game: Game, name: string, slots?: Slots): string | undefined {
  const current = openTeamData().games.find(({ id }) => id === game.id);
  if (current?.lineConfigId !== game.lineConfigId) return undefined;
  const id = addLines({ seasonId: game.seasonId, name, kind: 'game', slots });
  attachLines(game.id, id);
  return id;
}

export interface RemoteEdit {
  /** The slots that now show something else. */
  slots: SlotKey[];
  /** Absent when the last edit was this account's own. */
  colleague?: string;
}

/** Reports what the server says of a configuration, until the answered function is called. */
export function watchRemoteEdits(id: string, report: (edit: RemoteEdit) => void): () => void {
  const teamId = useOpenTeam.getState().teamId ?? '';
  const configIn = (teams: SyncState['teams']) =>
    teams[teamId]?.lineConfigs.find((config) => config.id === id);

  return useSync.subscribe((state, previous) => {
    const [before, after] = [configIn(previous.confirmed), configIn(state.confirmed)];
    if (!before || !after || before.updatedAt === after.updatedAt) return;
    const [wasShown, shown] = [configIn(previous.teams), configIn(state.teams)];
    const slots = wasShown && shown ? changedSlots(wasShown.slots, shown.slots) : [];
    if (after.updatedBy === useAccount.getState().user?.id) return report({ slots });
    const author = state.teams[teamId]?.memberships.find(
      ({ userId }) => userId === after.updatedBy,
    );
    report({ slots, colleague: author?.displayName ?? 'a former colleague' });
  });
}
