import { ListTitle } from '../../components/kit';
import { Screen } from '../../components/shell/Screen';

export function RosterScreen() {
  return (
    <Screen>
      <ListTitle title="Roster" />
    </Screen>
  );
}
