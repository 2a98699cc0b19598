import { ActivityIndicator } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { palette } from '../../theme/tokens';
import type { SheetAction } from './ActionSheet';
import { Icon } from './primitives';
import { Row } from './Row';

export const RowSpinner = () => <ActivityIndicator aria-label="Working" color={palette.teal} />;

/** A row of a card that does something, and shows that it is waiting for the server. */
export function ActionRow({
  label,
  detail,
  icon,
  destructive,
  onPress,
  divided,
}: SheetAction & { divided?: boolean }) {
  const { run, isBusy } = useAction();
  return (
    <Row
      divided={divided}
      title={label}
      spokenLabel={label}
      titleTone={destructive ? 'red' : 'white'}
      detail={detail}
      leading={<Icon name={icon} colour={destructive ? 'red' : 'teal'} />}
      trailing={isBusy && <RowSpinner />}
      onPress={() => run(onPress)}
    />
  );
}
