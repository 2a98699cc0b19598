import {
  callUpFields,
  groupOfPosition,
  numberAndName,
  playerName,
  rosterForGame,
  sortByJersey,
  type Game,
  type Group,
  type Player,
} from '@hlm/shared';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useRecords, useSeasonRecords } from '../../hooks/useTeam';
import { callUp, callUpAgain } from '../../stores/season/callUps';
import { attempt } from '../../stores/shell/feedback';
import {
  Button,
  Card,
  ErrorText,
  Icon,
  JerseyCircle,
  PositionChip,
  Row,
  SectionLabel,
  Sheet,
  TextField,
} from '../kit';

const TITLES: Record<Group, string> = {
  F: 'Call up a forward',
  D: 'Call up on defence',
  G: 'Call up a goalie',
};

interface CallUpSheetProps {
  game: Game;
  /** Sets the position. Without it the player is a centre. */
  group?: Group;
  /** Called after `onClose`, with the number that the player wears in this game. */
  onAdded?: (player: Player) => void;
  onClose: () => void;
}

/** Borrows a player for one game: an earlier call-up, or a new one by number and name. */
export function CallUpSheet({ game, group, onAdded, onClose }: CallUpSheetProps) {
  const players = useSeasonRecords('players', game.seasonId);
  const inGame = rosterForGame({ players, lineConfigs: useRecords('lineConfigs') }, game);
  const earlier = sortByJersey(players).filter(
    (player) =>
      player.callUp &&
      !player.archived &&
      (!group || groupOfPosition(player.position) === group) &&
      !inGame.some(({ id }) => id === player.id),
  );
  const form = useSchemaForm(callUpFields, { jersey: '', name: '' });
  const finish = (player: Player) => {
    onClose();
    onAdded?.(player);
  };
  const add = form.submit((typed) => finish(callUp(game, typed, group ?? 'F')));
  return (
    <Sheet
      title={group ? TITLES[group] : 'Add a call-up'}
      onClose={onClose}
      isDirty={form.isDirty}
      footer={<Button label="Add call-up" onPress={add} />}
    >
      {earlier.length > 0 && (
        <>
          <SectionLabel label="Call up again" />
          <Card>
            {earlier.map((player, index) => (
              <Row
                key={player.id}
                divided={index > 0}
                leading={<JerseyCircle jersey={player.jersey} />}
                title={playerName(player)}
                tag={<PositionChip position={player.position} />}
                trailing={<Icon name="add" />}
                spokenLabel={`Call up ${numberAndName(player)} again`}
                onPress={() => attempt(() => finish(callUpAgain(game, player)))}
              />
            ))}
          </Card>
          <SectionLabel label="Someone new" />
        </>
      )}
      <TextField
        control={form.control}
        name="jersey"
        label="Jersey number"
        placeholder="0–99"
        keyboardType="number-pad"
        autoFocus={earlier.length === 0}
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
