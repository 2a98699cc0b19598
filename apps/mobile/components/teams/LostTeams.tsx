import { dismissLostTeam, useLostTeams } from '../../stores/team/lostTeams';
import { Callout } from '../kit';

/** Says that each team has gone. The coach may have left it on another device, so it guesses no cause. */
export function LostTeams() {
  return useLostTeams(({ lost }) => lost).map(({ id, name }) => (
    <Callout
      key={id}
      stripe="amber"
      message={`You’re no longer on ${name}.`}
      action={{ label: 'OK', onPress: () => dismissLostTeam(id) }}
    />
  ));
}
