import {
  filledLines,
  groupOfLine,
  jerseysOf,
  numberAndName,
  ownGroup,
  playersIn,
  playersOfLine,
  UNIT_KEYS,
  isUnitFilled,
  type GameLineup,
  type Group,
  type Player,
  type Tap,
} from '@hlm/shared';
import { FieldFrame } from '../kit';
import { Choice, Choices } from './Choice';

export interface PickerProps {
  lineup: GameLineup;
  /** Those who dressed, by number. */
  players: readonly Player[];
  tap: Tap | null;
  onChange: (tap: Tap | null) => void;
}

const GROUP_LABELS: Record<Group, string> = { F: 'Forwards', D: 'Defence', G: 'Goalie' };

interface PlayerChoicesProps {
  players: readonly Player[];
  chosenIds: readonly string[];
  onPress: (playerId: string) => void;
}

function PlayerChoices({ players, chosenIds, onPress }: PlayerChoicesProps) {
  return (
    <Choices>
      {players.map((player) => (
        <Choice
          key={player.id}
          label={String(player.jersey)}
          spokenLabel={numberAndName(player)}
          isChosen={chosenIds.includes(player.id)}
          onPress={() => onPress(player.id)}
        />
      ))}
    </Choices>
  );
}

/** One of a group's lines, or any players, starting from `onIceIds`. */
export function LinePicker(props: PickerProps & { group: Group; onIceIds: readonly string[] }) {
  const { lineup, players, group, onIceIds, tap, onChange } = props;
  const isOwn = (playerId: string) => ownGroup(lineup, playerId) === group;
  const sentIds = tap?.type === 'send' ? playersIn(tap.spots) : undefined;
  const sendPlayers = (spots: string[]) =>
    group !== 'G' && onChange({ type: 'send', group, spots });
  const startFrom =
    tap?.type === 'line' ? playersOfLine(lineup.slots, tap.line) : onIceIds.filter(isOwn);
  return (
    <FieldFrame label={GROUP_LABELS[group]}>
      <Choices>
        {filledLines(lineup.slots, group).map((line) => {
          const isChosen = tap?.type === 'line' && tap.line === line;
          return (
            <Choice
              key={line}
              label={line}
              detail={jerseysOf(playersOfLine(lineup.slots, line), lineup.players)}
              isChosen={isChosen}
              onPress={() => onChange(isChosen ? null : { type: 'line', line })}
              className="grow"
            />
          );
        })}
        {group !== 'G' && (
          <Choice
            label="•••"
            spokenLabel={`Choose the ${GROUP_LABELS[group].toLowerCase()} one by one`}
            isChosen={!!sentIds}
            onPress={() => (sentIds ? onChange(null) : sendPlayers(startFrom))}
          />
        )}
      </Choices>
      {sentIds && (
        <PlayerChoices
          players={[
            ...players.filter(({ id }) => isOwn(id)),
            ...players.filter(({ id }) => !isOwn(id)),
          ]}
          chosenIds={sentIds}
          onPress={(id) =>
            sendPlayers(
              sentIds.includes(id) ? sentIds.filter((other) => other !== id) : [...sentIds, id],
            )
          }
        />
      )}
    </FieldFrame>
  );
}

/** A team that has no units sees nothing. */
export function UnitPicker({ lineup, tap, onChange }: PickerProps) {
  const units = UNIT_KEYS.filter((unit) => isUnitFilled(lineup.units, unit));
  if (units.length === 0) return null;
  return (
    <FieldFrame label="Special teams">
      <Choices>
        {units.map((unit) => {
          const isChosen = tap?.type === 'unit' && tap.unit === unit;
          return (
            <Choice
              key={unit}
              label={unit}
              isChosen={isChosen}
              onPress={() => onChange(isChosen ? null : { type: 'unit', unit })}
              className="grow"
            />
          );
        })}
      </Choices>
    </FieldFrame>
  );
}

const PLAYER_LABELS: Partial<Record<Tap['type'], string>> = {
  sub: 'Went on',
  on: 'Went on',
  off: 'Came off',
  sit: 'Sat out',
  back: 'Came back',
  penalty: 'Took the penalty',
  release: 'Left the box',
};

/** Whatever can be chosen anew in a tap that was made. `tap` is null once it has been dropped. */
export function TapPicker({ tapped, ...props }: PickerProps & { tapped: Tap }) {
  const { players, tap, onChange } = props;
  if (tapped.type === 'unit') return <UnitPicker {...props} />;
  if (tapped.type === 'line')
    return <LinePicker {...props} group={groupOfLine(tapped.line)} onIceIds={[]} />;
  if (tapped.type === 'send')
    return <LinePicker {...props} group={tapped.group} onIceIds={playersIn(tapped.spots)} />;
  if (!('playerId' in tapped)) return null;
  const current = tap && 'playerId' in tap ? tap : undefined;
  return (
    <>
      <FieldFrame label={PLAYER_LABELS[tapped.type] ?? ''}>
        <PlayerChoices
          players={players}
          chosenIds={current ? [current.playerId] : []}
          onPress={(playerId) =>
            onChange(current?.playerId === playerId ? null : { ...(current ?? tapped), playerId })
          }
        />
      </FieldFrame>
      {current?.type === 'sub' && (
        <FieldFrame label="Came off">
          <PlayerChoices
            players={players}
            chosenIds={[current.replaces]}
            onPress={(replaces) => onChange({ ...current, replaces })}
          />
        </FieldFrame>
      )}
    </>
  );
}
