import {
  covering,
  gameInputFor,
  lostSeasonOf,
  wouldBeAccepted,
  type Author,
  type KeptSeason,
  type QueuedWrite,
  type RefusedWrite,
  type SyncState,
  type Write,
} from '@hlm/api-client';
import {
  idsOf,
  importedFieldsOf,
  sameSeasonIn,
  type GameInput,
  type ImportPick,
  type LineConfigInput,
  type TeamData,
} from '@hlm/shared';
import { showToast } from '../shell/feedback';
import { openSeason, useOpenTeam } from '../team/openTeam';
import { syncClient, useSync } from './sync';

export {
  gameName,
  kindOf,
  linesName,
  nameOfRecord,
  seasonName,
  subjectIdOf,
} from '@hlm/api-client';
export type { QueuedWrite, RefusedWrite, Write };

/** What can put a refused write right. */
export type Remedy =
  | { type: 'retry' }
  | { type: 'bringSeasonBack'; lost: KeptSeason }
  | { type: 'addAsNew' | 'deleteAnyway'; fixed: Write }
  | { type: 'keepAsCopy'; before: LineConfigInput }
  | { type: 'restoreGame'; game: GameInput };

function gameToRestore(write: Write, data: TeamData): GameInput | undefined {
  if (write.type !== 'createGame') return undefined;
  const { seasonId, lineConfigId = null } = write.body;
  const game = gameInputFor(data, write.body);
  return game.seasonId === seasonId && game.lineConfigId === lineConfigId ? undefined : game;
}

/** The import as if its players had been typed in, which needs nothing of their former team. */
function withoutSources(write: Write, data: TeamData): Write | undefined {
  if (write.type !== 'importPlayers') return undefined;
  const players = write.body.players.flatMap(({ sourcePlayerId, ...pick }): ImportPick[] => {
    const source = pick.source ?? data.players.find(({ id }) => id === sourcePlayerId);
    return source ? [{ ...pick, source: importedFieldsOf(source) }] : [];
  });
  return players.length > 0 ? { ...write, body: { ...write.body, players } } : undefined;
}

/** Sending a write again as it is counts only where it can work. */
export function remedyFor(
  entry: RefusedWrite,
  { teams, confirmed, keptSeasons }: Pick<SyncState, 'teams' | 'confirmed' | 'keptSeasons'>,
  user: Author,
): Remedy | undefined {
  const { teamId, write, field } = entry;
  const data = teams[teamId];
  if (data) {
    const lost = lostSeasonOf({ teams, keptSeasons }, entry);
    if (lost) return { type: 'bringSeasonBack', lost };
    const game = gameToRestore(write, data);
    if (game) return { type: 'restoreGame', game };
    const before = write.type === 'updateLineConfig' && write.before;
    if (before && !idsOf(data.lineConfigs).includes(before.id))
      return idsOf(data.seasons).includes(before.seasonId)
        ? { type: 'keepAsCopy', before }
        : undefined;
    if (field === 'covers') return { type: 'deleteAnyway', fixed: covering(write, data) };
  }
  // Not what is shown, which holds set-aside players already.
  const wouldLand = (sent: Write) =>
    wouldBeAccepted({ teams: confirmed }, { ...entry, write: sent }, user);
  const isFieldAtFault = field !== undefined && field !== 'jersey';
  if (!isFieldAtFault && wouldLand(write)) return { type: 'retry' };
  const addition = data && withoutSources(write, data);
  if (addition && wouldLand(addition)) return { type: 'addAsNew', fixed: addition };
}

export const retryRefused = ({ key }: RefusedWrite, fixed?: Write): void =>
  syncClient().retryRefused(key, fixed);

export function bringSeasonBack(lost: KeptSeason): void {
  const { id, teamId, label } = lost.season;
  syncClient().bringSeasonBack(lost);
  const back = sameSeasonIn(useSync.getState().teams[teamId]?.seasons ?? [], lost.season);
  if (useOpenTeam.getState().teamId === teamId) openSeason(back?.id ?? id);
  showToast(`${label} is back`);
}

export const discardRefused = ({ key }: RefusedWrite): void => syncClient().discardRefused(key);
