import type { Position } from '@hlm/shared';
import { useState } from 'react';
import { Box, Button, ChoiceField, optionsOf, TextField } from '../kit';
import type { PlayerForm } from './playerForm';
import { StatsFields } from './StatsFields';

const POSITION_OPTIONS = optionsOf<Position>({
  C: 'Centre',
  LW: 'Left wing',
  RW: 'Right wing',
  D: 'Defence',
  G: 'Goalie',
});
const SIDE_OPTIONS = optionsOf({ L: 'Left', R: 'Right', '': 'Not set' });

const NAME_INPUT = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'off',
  returnKeyType: 'next',
  submitBehavior: 'submit',
  className: 'flex-1',
} as const;

interface PlayerInputsProps {
  form: PlayerForm;
  onSubmit: () => void;
  disabled?: boolean;
  /** Starts on the first name, with the stats a tap away. */
  isNew?: boolean;
}

export function PlayerInputs({ form, onSubmit, disabled, isNew }: PlayerInputsProps) {
  const [showsStats, setShowsStats] = useState(!isNew);
  const field = { control: form.control, disabled };
  return (
    <>
      <Box className="flex-row gap-2">
        <TextField
          {...field}
          {...NAME_INPUT}
          name="firstName"
          label="First name"
          autoFocus={isNew}
          onSubmitEditing={() => form.setFocus('lastName')}
        />
        <TextField
          {...field}
          {...NAME_INPUT}
          name="lastName"
          label="Last name"
          onSubmitEditing={() => form.setFocus('jersey')}
        />
      </Box>
      <Box className="flex-row gap-2">
        <TextField
          {...field}
          name="jersey"
          label="Jersey number"
          placeholder="0–99"
          keyboardType="number-pad"
          selectTextOnFocus
          onSubmitEditing={disabled ? undefined : onSubmit}
          className="flex-1"
        />
        <ChoiceField
          {...field}
          name="position"
          label="Position"
          options={POSITION_OPTIONS}
          className="flex-1"
        />
      </Box>
      <ChoiceField {...field} name="shoots" label="Shoots" options={SIDE_OPTIONS} chips />
      {showsStats && <StatsFields {...field} />}
      <TextField {...field} name="notes" label="Notes" multiline />
      {!showsStats && (
        <Button
          kind="link"
          icon="stats-chart"
          label="Add stats"
          onPress={() => setShowsStats(true)}
        />
      )}
    </>
  );
}
