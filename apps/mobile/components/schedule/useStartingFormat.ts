import { formatForTeam, type GameFormat } from '@hlm/shared';
import { useTeam } from '../../hooks/useTeam';

/** The format of a game to come, with the open team's usual rotation if none was chosen. */
export function useStartingFormat(format: GameFormat): GameFormat {
  const team = useTeam((data) => data.team);
  return team ? formatForTeam(format, team) : format;
}
