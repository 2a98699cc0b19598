import { dismissLostTeam, useLostTeams } from '../../stores/team/lostTeams';
import { Callout } from '../kit';

/** Says why each team has gone. */
export function LostTeams() {
  return useLostTeams(({ lost }) => lost).map(({ id, name }) => (
    <Callout
      key={id}
      stripe="amber"
      message={`You’re no longer on ${name}. The team was deleted, or you were removed from its staff.`}
      action={{ label: 'OK', onPress: () => dismissLostTeam(id) }}
    />
  ));
}
