import type { Season } from '@hlm/shared';
import { renameSeason } from '../../stores/season/seasons';
import { Button, ErrorText, Sheet } from '../kit';
import { SeasonLabelField, useSeasonForm } from './SeasonLabelField';

export function RenameSeasonSheet({ season, onClose }: { season: Season; onClose: () => void }) {
  const { control, submit, error, isDirty } = useSeasonForm(season.label);
  const save = submit(({ label }) => {
    if (isDirty) renameSeason(season.id, label);
    onClose();
  });
  return (
    <Sheet
      title="Rename season"
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Save" onPress={save} />}
    >
      <SeasonLabelField control={control} onSubmit={save} autoFocus />
      <ErrorText message={error} />
    </Sheet>
  );
}
