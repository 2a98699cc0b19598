import { suggestSeasonLabel, wouldBeLatest } from '@hlm/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecords } from '../../hooks/useTeam';
import { startSeason } from '../../stores/season/seasons';
import { Box, Button, ErrorText, Sheet, Text, TickRow } from '../kit';
import { SeasonLabelField, useSeasonForm } from './SeasonLabelField';

interface NewSeasonSheetProps {
  /** Which label to suggest. */
  side: 'next' | 'previous';
  onClose: () => void;
  onCreated: () => void;
}

const MAKE_CURRENT = 'Make it the current season';

export function NewSeasonSheet({ side, onClose, onCreated }: NewSeasonSheetProps) {
  const seasons = useRecords('seasons');
  const [today] = useState(() => new Date());
  const { control, submit, error, isDirty } = useSeasonForm(
    suggestSeasonLabel(seasons, side, today),
  );
  const typedLabel: string = useWatch({ control, name: 'label' });
  const [wantsCurrent, setWantsCurrent] = useState<boolean>();
  const isCurrent = wantsCurrent ?? wouldBeLatest(seasons, typedLabel, today);
  const save = submit(({ label }) => {
    startSeason(label, isCurrent);
    onClose();
    onCreated();
  });
  return (
    <Sheet
      title="New season"
      onClose={onClose}
      isDirty={isDirty}
      footer={<Button label="Create season" onPress={save} />}
    >
      <SeasonLabelField control={control} onSubmit={save} />
      <TickRow label={MAKE_CURRENT} ticked={isCurrent} onChange={setWantsCurrent} className="gap-3">
        <Box className="flex-1">
          <Text tone="white">{MAKE_CURRENT}</Text>
          <Text variant="detail">The team opens on it, for all staff</Text>
        </Box>
      </TickRow>
      <ErrorText message={error} />
    </Sheet>
  );
}
