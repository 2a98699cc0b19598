import { numberAndName, type PlayerFields } from '@hlm/shared';
import { useState } from 'react';
import { useMay, useSeason } from '../../hooks/useTeam';
import { showToast } from '../../stores/shell/feedback';
import { addPlayer } from '../../stores/season/roster';
import { Box, Button, ErrorText, Sheet } from '../kit';
import { typedValuesOf, usePlayerForm } from './playerForm';
import { PlayerInputs } from './PlayerInputs';

export function NewPlayerSheet({ onClose }: { onClose: () => void }) {
  // Held from the start: if a colleague deletes the season, the player must not land in another.
  const [seasonId] = useState(useSeason()?.id ?? '');
  const disabled = !useMay('edit');
  const form = usePlayerForm();
  const add = (fields: PlayerFields) => {
    addPlayer(seasonId, fields);
    showToast(`Added ${numberAndName(fields)}`);
  };
  const save = form.submit((fields) => {
    add(fields);
    onClose();
  });
  const saveAndContinue = form.submit((fields) => {
    add(fields);
    form.reset(typedValuesOf({ position: fields.position }), { keepFieldsRef: true });
    form.setFocus('firstName');
  });
  const footer = (
    <>
      <ErrorText message={form.error} />
      <Box className="flex-row gap-2">
        <Button
          kind="secondary"
          label="Save and add another"
          onPress={saveAndContinue}
          disabled={disabled}
          className="flex-[2]"
        />
        <Button label="Save" onPress={save} disabled={disabled} className="flex-1" />
      </Box>
    </>
  );
  return (
    <Sheet title="New player" onClose={onClose} isDirty={form.isDirty} footer={footer}>
      <PlayerInputs form={form} onSubmit={save} disabled={disabled} isNew />
    </Sheet>
  );
}
