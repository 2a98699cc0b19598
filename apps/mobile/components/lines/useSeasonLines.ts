import { withDistinctNames, type LineConfig } from '@hlm/shared';
import { useSeasonRecords } from '../../hooks/useTeam';

/** A season's configurations, each under a name that no other has. */
export const useSeasonLines = (seasonId?: string): LineConfig[] =>
  withDistinctNames(useSeasonRecords('lineConfigs', seasonId));
