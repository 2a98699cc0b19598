import { changedFields, teamPatch, type Team } from '@hlm/shared';
import { useState } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeTeam } from '../../stores/team/teams';
import { Button, ErrorText, Sheet } from '../kit';
import { TeamFields } from './TeamFields';

export function EditTeamSheet({ team, onClose }: { team: Team; onClose: () => void }) {
  const [opened] = useState({ name: team.name, level: team.level });
  const { control, submit, error, isDirty } = useSchemaForm(teamPatch, opened);
  const save = submit((fields) => {
    const patch = changedFields(opened, fields);
    if (Object.keys(patch).length > 0) changeTeam(team.id, patch);
    onClose();
  });
  return (
    <Sheet
      title="Edit team"
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save" onPress={save} />}
    >
      <TeamFields control={control} onSubmit={save} />
      <ErrorText message={error} />
    </Sheet>
  );
}
