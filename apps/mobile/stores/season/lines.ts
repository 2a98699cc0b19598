import type { RefusedWrite, SyncState } from '@hlm/api-client';
import {
  changedSpots,
  freeLinesName,
  idsOf,
  inSeason,
  mustFind,
  ownLinesId,
  playerIdResolver,
  spotsOf,
  withPlacedIds,
  type Game,
  type LineConfig,
  type LineConfigInput,
  type LineConfigPatch,
  type Membership,
  type SpotKey,
} from '@hlm/shared';
import { newId } from '../../platform/ids';
import { useAccount } from '../account/account';
import { editTeam, openTeamData, useOpenTeam } from '../team/openTeam';
import { syncClient, useSync } from '../sync/sync';

export function createLineConfig(fields: Omit<LineConfigInput, 'id'>, id = newId()): string {
  editTeam({ type: 'createLineConfig', body: { ...fields, id } });
  return id;
}

const shownConfig = (id: string) => mustFind(openTeamData().lineConfigs, id, 'line configuration');

export function updateLineConfig(id: string, body: LineConfigPatch): void {
  const { seasonId, name, kind, slots, units } = shownConfig(id);
  const before = { id, seasonId, name, kind, slots, units };
  editTeam({ type: 'updateLineConfig', id, body, before });
}

/** `gameIds` are the games that the coach agreed to leave without lines. */
export const deleteLineConfig = (id: string, gameIds: string[]): void =>
  editTeam({ type: 'deleteLineConfig', id, covers: gameIds });

const namesIn = (seasonId: string) =>
  inSeason(openTeamData().lineConfigs, seasonId).map(({ name }) => name);

export function duplicateLineConfig(id: string): void {
  const { seasonId, name, kind, slots, units } = shownConfig(id);
  const copyName = freeLinesName(name, ' copy', namesIn(seasonId));
  createLineConfig({ seasonId, kind, slots, units, name: copyName });
}

export const attachLineConfig = (gameId: string, lineConfigId: string | null): void =>
  editTeam({ type: 'updateGame', id: gameId, body: { lineConfigId } });

/**
 * Gives a game a copy of the lines that it has, or empty ones. Returns their id, or nothing if
 * `game` is out of date, as on a second tap.
 */
export function giveOwnLines(game: Game, name: string): string | undefined {
  const { games, lineConfigs } = openTeamData();
  if (games.find(({ id }) => id === game.id)?.lineConfigId !== game.lineConfigId) return undefined;
  const { slots, units } = lineConfigs.find(({ id }) => id === game.lineConfigId) ?? {};
  const id = createLineConfig(
    { seasonId: game.seasonId, madeForGameId: game.id, name, kind: 'game', slots, units },
    ownLinesId(game, idsOf(lineConfigs)),
  );
  attachLineConfig(game.id, id);
  return id;
}

export const editorName = (memberships: readonly Membership[], userId: string): string =>
  memberships.find((member) => member.userId === userId)?.displayName ?? 'a former colleague';

export interface RemoteEdit {
  /** The spots that now show something else. */
  spots: SpotKey[];
  /** Absent when every new edit was this account's own. */
  colleague?: string;
}

/** On a reconnect, a colleague's edit arrives with this account's waiting ones on top of it. */
function otherEditorSince(since: string, { updatedBy, earlierEdit }: LineConfig) {
  if (updatedBy !== useAccount.getState().user?.id) return updatedBy;
  return earlierEdit && earlierEdit.at > since ? earlierEdit.by : undefined;
}

/** Reports what the server says of a configuration, until the returned function is called. */
export function watchRemoteEdits(id: string, report: (edit: RemoteEdit) => void): () => void {
  const teamId = useOpenTeam.getState().teamId ?? '';
  const configIn = (teams: SyncState['teams']) =>
    teams[teamId]?.lineConfigs.find((config) => config.id === id);

  return useSync.subscribe((state, previous) => {
    const after = configIn(state.confirmed);
    const since = configIn(previous.confirmed)?.updatedAt ?? '';
    if (!after || after.updatedAt === since) return;
    const [wasShown, shown] = [configIn(previous.teams), configIn(state.teams)];
    const editorId = otherEditorSince(since, after);
    report({
      spots: wasShown && shown ? changedSpots(spotsOf(wasShown), spotsOf(shown)) : [],
      colleague: editorId && editorName(state.teams[teamId]?.memberships ?? [], editorId),
    });
  });
}

/** Makes deleted lines again as they stood before a refused edit, and sends the edits after them. */
export function keepAsCopy({ key, teamId }: RefusedWrite, before: LineConfigInput): void {
  const { players = [], lineConfigs = [] } = useSync.getState().teams[teamId] ?? {};
  const currentId = playerIdResolver(players);
  const body = withPlacedIds(
    before,
    (id) => idsOf(players).find((known) => known === currentId(id)) ?? null,
  );
  const taken = inSeason(lineConfigs, before.seasonId).map(({ name }) => name);
  const name = freeLinesName(before.name, ' copy', taken);
  syncClient().edit(teamId, { type: 'createLineConfig', body: { ...body, name } });
  syncClient().retryRefused(key);
}
