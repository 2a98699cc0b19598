import { useNavigation } from '@react-navigation/native';
import { Button, Placeholder } from '../kit';
import { Screen } from '../shell/Screen';

export function GameGone() {
  const navigation = useNavigation();
  return (
    <Screen>
      <Placeholder
        icon="calendar"
        title="This game no longer exists"
        message="Someone on the staff may have deleted it."
      >
        <Button label="Go back" onPress={navigation.goBack} />
      </Placeholder>
    </Screen>
  );
}
