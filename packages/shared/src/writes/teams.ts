import { STANDARD_FORMAT } from '../schemas/format';
import type { Changes, TeamData } from '../schemas/sync';
import type { TeamInput, TeamPatch } from '../schemas/team';
import { patched, type Stamp } from './changes';

/** A new team before its first revision. The owner’s membership shares its id. */
export function newTeamData(input: TeamInput, ownerName: string, { userId, now }: Stamp): TeamData {
  const { id: teamId, name, level, seasonId, seasonLabel } = input;
  return {
    revision: 0,
    team: {
      id: teamId,
      name,
      level,
      ownerId: userId,
      lastFormat: STANDARD_FORMAT,
      createdAt: now,
      staffUnconfirmed: false,
      deletedAt: null,
    },
    memberships: [
      { id: teamId, teamId, userId, displayName: ownerName, role: 'owner', joinedAt: now },
    ],
    seasons: [
      {
        id: seasonId,
        teamId,
        label: seasonLabel,
        startDate: null,
        isCurrent: true,
        createdAt: now,
      },
    ],
    players: [],
    lineConfigs: [],
    games: [],
    sessions: [],
  };
}

export const updateTeam = ({ team }: Pick<TeamData, 'team'>, patch: TeamPatch): Changes => ({
  changed: { team: patched(team, patch) },
});
