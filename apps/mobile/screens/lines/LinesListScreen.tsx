import { ListTitle } from '../../components/kit';
import { Screen } from '../../components/shell/Screen';

export function LinesListScreen() {
  return (
    <Screen>
      <ListTitle title="Lines" />
    </Screen>
  );
}
