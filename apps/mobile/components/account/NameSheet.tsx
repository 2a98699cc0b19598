import { signUpInput } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeAccount } from '../../stores/account/account';
import { Button, ErrorText, Sheet, Text } from '../kit';
import { NameField } from './fields';

const schema = signUpInput.pick({ displayName: true });

export function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { control, submit, error, isDirty, isSubmitting } = useSchemaForm(schema, { displayName });
  const save = submit(async (patch) => {
    if (patch.displayName !== displayName) await changeAccount(patch);
    onClose();
  });
  return (
    <Sheet
      title="Change name"
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save" busy={isSubmitting} onPress={save} />}
    >
      <NameField control={control} autoFocus onSubmitEditing={save} />
      <Text variant="detail">The staff of your teams see this name.</Text>
      <ErrorText message={error} />
    </Sheet>
  );
}
