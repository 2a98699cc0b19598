import type { RefusedWrite, SyncState } from '@hlm/api-client';
import {
  changedSpots,
  freeLinesName,
  idsOf,
  inSeason,
  linesOf,
  mustFind,
  playerIdResolver,
  spotsOf,
  withPlacedIds,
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
  const { seasonId, name, kind, ...lines } = shownConfig(id);
  const before = { id, seasonId, name, kind, ...linesOf(spotsOf(lines)) };
  editTeam({ type: 'updateLineConfig', id, body, before });
}

/** `gameIds` are the games that the coach agreed to leave without lines. */
export const deleteLineConfig = (id: string, gameIds: string[]): void =>
  editTeam({ type: 'deleteLineConfig', id, covers: gameIds });

const namesIn = (seasonId: string) =>
  inSeason(openTeamData().lineConfigs, seasonId).map(({ name }) => name);

export function duplicateLineConfig(id: string): void {
  const { seasonId, name, kind, ...lines } = shownConfig(id);
  const copyName = freeLinesName(name, ' copy', namesIn(seasonId));
  createLineConfig({ seasonId, kind, name: copyName, ...linesOf(spotsOf(lines)) });
}

export const attachLineConfig = (gameId: string, lineConfigId: string | null): void =>
  editTeam({ type: 'updateGame', id: gameId, body: { lineConfigId } });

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

/** When each configuration had last been edited, as this device last showed it. */
const seenAt = new Map<string, string>();

/**
 * Reports an edit to a configuration that this device hasn't shown yet, and then each new one,
 * until the returned function is called.
 */
export function watchRemoteEdits(id: string, report: (edit: RemoteEdit) => void): () => void {
  const teamId = useOpenTeam.getState().teamId ?? '';
  const configIn = (teams: SyncState['teams']) =>
    teams[teamId]?.lineConfigs.find((config) => config.id === id);

  function check(state: SyncState, previous: SyncState) {
    const after = configIn(state.confirmed);
    const since = seenAt.get(id);
    if (!after || after.updatedAt === since) return;
    seenAt.set(id, after.updatedAt);
    const [wasShown, shown] = [configIn(previous.teams), configIn(state.teams)];
    const editorId = otherEditorSince(since ?? after.updatedAt, after);
    report({
      spots: wasShown && shown ? changedSpots(spotsOf(wasShown), spotsOf(shown)) : [],
      colleague: editorId && editorName(state.teams[teamId]?.memberships ?? [], editorId),
    });
  }

  check(useSync.getState(), useSync.getState());
  return useSync.subscribe(check);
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
