import { callUpFields, splitCallUpName, type Group, type Player, type Position } from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addPlayer } from '../../stores/season/roster';
import { Button, ErrorText, Sheet, TextField } from '../kit';

const POSITION_IN: Record<Group, Position> = { F: 'C', D: 'D', G: 'G' };
const TITLES: Record<Group, string> = {
  F: 'Call up a forward',
  D: 'Call up on defence',
  G: 'Call up a goalie',
};

interface CallUpSheetProps {
  seasonId: string;
  /** Sets the position. Without it the player is a centre. */
  group?: Group;
  /** Called after `onClose`. */
  onAdded: (player: Player) => void;
  onClose: () => void;
}

/** Adds a borrowed player with only what a coach knows at the rink. */
export function CallUpSheet({ seasonId, group, onAdded, onClose }: CallUpSheetProps) {
  const form = useSchemaForm(callUpFields, { jersey: '', name: '' });
  const add = form.submit(({ jersey, name }) => {
    const position = POSITION_IN[group ?? 'F'];
    const player = addPlayer(seasonId, {
      ...splitCallUpName(name),
      jersey,
      position,
      callUp: true,
    });
    onClose();
    onAdded(player);
  });
  return (
    <Sheet
      title={group ? TITLES[group] : 'Add a call-up'}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button label="Add call-up" onPress={add} />}
    >
      <TextField
        control={form.control}
        name="jersey"
        label="Jersey number"
        placeholder="0–99"
        keyboardType="number-pad"
        autoFocus
        selectTextOnFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <TextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={add}
      />
      <ErrorText message={form.error} />
    </Sheet>
  );
}
