import { changedPlayerFields, patched, type PlayerPatch } from '@hlm/shared';
import { useState } from 'react';
import { useMay, usePlayer } from '../../hooks/useTeam';
import type { RefusedWrite } from '../../stores/refused';
import { retryNewPlayer, retryPlayerChange } from '../../stores/roster';
import { Button, ErrorText, Sheet, Text } from '../kit';
import { usePlayerForm } from './playerForm';
import { PlayerInputs } from './PlayerInputs';

/** A new player or an edit that the server refused, as it was typed. Saving sends it again. */
export function RefusedPlayerSheet({
  refused,
  onClose,
}: {
  refused: RefusedWrite;
  onClose: () => void;
}) {
  const { key, write, reason } = refused;
  const typed: PlayerPatch =
    write.type === 'createPlayer' || write.type === 'updatePlayer' ? write.body : {};
  const [saved] = useState(usePlayer(write.type === 'updatePlayer' ? write.id : undefined));
  const isDeleted = write.type === 'updatePlayer' && !saved;
  const disabled = !useMay('edit') || isDeleted;
  const form = usePlayerForm(
    saved ? patched(saved, { ...typed, stats: patched(saved.stats, typed.stats) }) : typed,
  );
  const save = form.submit((fields) => {
    const wanted = { ...fields, archived: typed.archived };
    if (saved) retryPlayerChange(key, saved.id, changedPlayerFields(saved, wanted));
    else retryNewPlayer(refused, fields);
    onClose();
  });
  const footer = (
    <>
      <ErrorText message={form.error} />
      <Button label="Save" onPress={save} disabled={disabled} />
    </>
  );
  return (
    <Sheet title="Fix this player" onClose={onClose} isDirty={form.isDirty} footer={footer}>
      <Text tone="amber">This didn’t sync: {reason}</Text>
      <PlayerInputs form={form} onSubmit={save} disabled={disabled} />
    </Sheet>
  );
}
