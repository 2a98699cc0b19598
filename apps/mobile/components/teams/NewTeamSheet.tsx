import { seasonLabelOn, teamInput } from '@hlm/shared';
import { useState } from 'react';
import { useEditableTeams } from '../../hooks/useEditableTeams';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { startTeam } from '../../stores/team/teams';
import { Button, ErrorText, Sheet, TextField } from '../kit';
import { TeamFields } from './TeamFields';

const schema = teamInput.omit({ id: true, seasonId: true });

export function NewTeamSheet({
  onClose,
  onCreated,
}: {
  onClose: () => void;
  onCreated: (wantsImport: boolean) => void;
}) {
  const [seasonLabel] = useState(() => seasonLabelOn(new Date()));
  const { control, submit, error, isDirty } = useSchemaForm(schema, {
    name: '',
    level: 'youth',
    seasonLabel,
  });
  const hasRosters = useEditableTeams().some(({ players }) => players.length > 0);
  const create = (wantsImport: boolean) =>
    submit((fields) => {
      startTeam(fields);
      onClose();
      onCreated(wantsImport);
    });
  const save = create(false);
  const footer = (
    <>
      <Button label="Create team" onPress={save} />
      {hasRosters && (
        <Button kind="secondary" label="Create and import players" onPress={create(true)} />
      )}
    </>
  );
  return (
    <Sheet title="New team" onClose={onClose} isDirty={isDirty} footer={footer}>
      <TeamFields control={control} onSubmit={save} />
      <TextField control={control} name="seasonLabel" label="First season" onSubmitEditing={save} />
      <ErrorText message={error} />
    </Sheet>
  );
}
