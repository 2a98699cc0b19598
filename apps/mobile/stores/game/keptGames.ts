import { gameInputFor, matchByJersey, type DeviceLog, type SyncState } from '@hlm/api-client';
import type { TeamData } from '@hlm/shared';

/** The games that the server won't take, and that this device holds the only copy of. */
export const selectKeptGames = ({ logs }: SyncState): DeviceLog[] =>
  Object.values(logs).filter(({ hasUnsent, refusal }) => hasUnsent && refusal);

/** The season that a kept game would join in a team, and the numbers that nobody there wears. */
export function previewMove({ game, log }: DeviceLog, data: TeamData) {
  const { seasonId } = gameInputFor(data, game);
  const matches = matchByJersey(log, data, seasonId);
  return {
    season: data.seasons.find(({ id }) => id === seasonId),
    missingJerseys: matches
      .flatMap(({ jersey, wearerId }) => (wearerId || jersey === undefined ? [] : [jersey]))
      .sort((a, b) => a - b),
  };
}
