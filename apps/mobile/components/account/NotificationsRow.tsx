import { useState } from 'react';
import { Switch } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { useAccount } from '../../stores/account/account';
import { setNotifications } from '../../stores/account/push';
import { palette } from '../../theme/tokens';
import { Icon, Row } from '../kit';

const SWITCH_LOOK = {
  trackColor: { false: palette.muted, true: palette.teal },
  thumbColor: palette.white,
  /** The browser's switch reads this one while it is on. */
  activeThumbColor: palette.white,
  style: { width: 52, height: 30, margin: 8 },
};

export function NotificationsRow() {
  const isOn = useAccount(({ user }) => !!user?.pushToken);
  const { run, isBusy } = useAction();
  const [wanted, setWanted] = useState(isOn);
  const toggle = useGuardedPress(() =>
    run(() => {
      setWanted(!isOn);
      return setNotifications(!isOn);
    }),
  );
  return (
    <Row
      divided
      title="Notifications"
      detail="Shown only while the app is open"
      leading={<Icon name="notifications" />}
      control={
        <Switch
          aria-label="Notifications"
          value={isBusy ? wanted : isOn}
          onValueChange={toggle}
          {...SWITCH_LOOK}
        />
      }
    />
  );
}
