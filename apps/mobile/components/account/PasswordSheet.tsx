import { accountPatch } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeAccount } from '../../stores/account/account';
import { showToast } from '../../stores/shell/feedback';
import { Button, ErrorText, Sheet, Text } from '../kit';
import { PasswordField } from './fields';

const schema = accountPatch.pick({ currentPassword: true, password: true });

interface PasswordSheetProps {
  hasPassword: boolean;
  onClose: () => void;
  onSaved: () => unknown;
}

export function PasswordSheet({ hasPassword, onClose, onSaved }: PasswordSheetProps) {
  const { control, submit, error, isDirty, isSubmitting, setFocus } = useSchemaForm(schema, {
    currentPassword: '',
    password: '',
  });
  const save = submit(async (patch) => {
    await changeAccount(patch);
    onClose();
    onSaved();
    showToast('Password saved');
  });
  return (
    <Sheet
      title={hasPassword ? 'Change password' : 'Set a password'}
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save password" busy={isSubmitting} onPress={save} />}
    >
      {hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoFocus
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        label="New password"
        isNew
        autoFocus={!hasPassword}
        onSubmitEditing={save}
      />
      <Text variant="detail">
        Saving signs out your other devices.
        {hasPassword && ' If you don’t know your password, sign out and tap “Forgot password?”.'}
      </Text>
      <ErrorText message={error} />
    </Sheet>
  );
}
