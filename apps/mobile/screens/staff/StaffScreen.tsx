import { ListTitle } from '../../components/kit';
import { Screen } from '../../components/shell/Screen';

export function StaffScreen() {
  return (
    <Screen>
      <ListTitle title="Staff" />
    </Screen>
  );
}
