import type { Team } from '@hlm/shared';
import { useEffect, useState } from 'react';
import { useSync } from '../../stores/sync';
import { onTeamLost } from '../../stores/teams';
import { Callout } from '../kit';

function LostTeam({ team, onDismiss }: { team: Team; onDismiss: () => void }) {
  const isBack = useSync(({ teams }) => team.id in teams);
  if (isBack) return null;
  return (
    <Callout
      stripe="amber"
      message={`You’re no longer on ${team.name}. The team was deleted, or you were removed from its staff.`}
      action={{ label: 'OK', onPress: onDismiss }}
    />
  );
}

/** Says why a team has gone, until the coach has read it. */
export function LostTeams() {
  const [lost, setLost] = useState<Team[]>([]);
  const without = (teams: Team[], { id }: Team) => teams.filter((other) => other.id !== id);
  useEffect(() => onTeamLost((team) => setLost((teams) => [...without(teams, team), team])), []);
  return lost.map((team) => (
    <LostTeam key={team.id} team={team} onDismiss={() => setLost(without(lost, team))} />
  ));
}
