import { ListTitle } from '../../components/kit';
import { Screen } from '../../components/shell/Screen';

export function ScheduleScreen() {
  return (
    <Screen>
      <ListTitle title="Schedule" />
    </Screen>
  );
}
