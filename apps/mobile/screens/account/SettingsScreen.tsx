import { useState } from 'react';
import { confirmAccountDeletion, confirmSignOut } from '../../components/account/leavingQuestions';
import { NameSheet } from '../../components/account/NameSheet';
import { NotificationsRow } from '../../components/account/NotificationsRow';
import { PasswordSheet } from '../../components/account/PasswordSheet';
import { ActionRow, Card, Icon, Row, SectionLabel, useFormatMoment } from '../../components/kit';
import { FetchedList } from '../../components/shell/FetchedList';
import { Screen } from '../../components/shell/Screen';
import { useFetched } from '../../hooks/useFetched';
import { loadAccount, useAccount } from '../../stores/account/account';

export function SettingsScreen() {
  const formatMoment = useFormatMoment();
  const user = useAccount((state) => state.user);
  const account = useFetched(loadAccount);
  const [sheet, setSheet] = useState<'name' | 'password'>();
  if (!user) return null;
  const hasPassword = account.value?.hasPassword;
  const close = () => setSheet(undefined);
  return (
    <Screen>
      <SectionLabel label="Account" />
      <Card>
        <Row title="Email" detail={user.email} leading={<Icon name="mail" colour="muted" />} />
        <ActionRow
          divided
          icon="person"
          label="Change name"
          detail={user.displayName}
          onPress={() => setSheet('name')}
        />
        {hasPassword === undefined ? (
          <Row
            divided
            title="Password"
            detail={account.error && 'Needs a connection'}
            leading={<Icon name="key" colour="muted" />}
          />
        ) : (
          <ActionRow
            divided
            icon="key"
            label={hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => setSheet('password')}
          />
        )}
        <NotificationsRow />
        <ActionRow divided icon="log-out" label="Sign out" onPress={confirmSignOut} />
      </Card>
      <FetchedList
        label="Purchases"
        fetched={{ ...account, value: account.value?.purchases }}
        emptyMessage="No purchases. Nothing is sold in this app."
        renderRow={({ id, productId, purchasedAt }, divided) => (
          <Row
            key={id}
            divided={divided}
            title={productId}
            detail={formatMoment(purchasedAt, 'date')}
          />
        )}
      />
      <Card className="mt-3">
        <ActionRow
          destructive
          icon="trash"
          label="Delete account"
          onPress={confirmAccountDeletion}
        />
      </Card>
      {sheet === 'name' && <NameSheet displayName={user.displayName} onClose={close} />}
      {sheet === 'password' && (
        <PasswordSheet hasPassword={!!hasPassword} onClose={close} onSaved={account.reload} />
      )}
    </Screen>
  );
}
