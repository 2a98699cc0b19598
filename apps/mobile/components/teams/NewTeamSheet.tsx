import { seasonLabelOn, teamInput } from '@hlm/shared';
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { startTeam } from '../../stores/teams';
import { Button, ErrorText, Sheet, TextField } from '../kit';
import { TeamFields } from './TeamFields';

const schema = teamInput.omit({ id: true, seasonId: true });

export function NewTeamSheet({
  onClose,
  onCreated,
}: {
  onClose: () => void;
  onCreated: () => void;
}) {
  const [seasonLabel] = useState(() => seasonLabelOn(new Date()));
  const { control, submit, error, isDirty } = useSchemaForm(schema, {
    name: '',
    level: 'youth',
    seasonLabel,
  });
  const save = submit((fields) => {
    startTeam(fields);
    onClose();
    onCreated();
  });
  return (
    <Sheet
      title="New team"
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Create team" onPress={save} />}
    >
      <TeamFields control={control} onSubmit={save} />
      <TextField control={control} name="seasonLabel" label="First season" onSubmitEditing={save} />
      <ErrorText message={error} />
    </Sheet>
  );
}
