import {
  filledLines,
  groupOfLine,
  GROUPS,
  isUnit,
  jerseysOf,
  numberAndName,
  ownGroup,
  playersIn,
  playersOfLine,
  sentAs,
  poolSpots,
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
  chosenIds: readonly (string | undefined)[];
  onPress: (playerId: string) => void;
}

export function PlayerChoices({ players, chosenIds, onPress }: PlayerChoicesProps) {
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

function playersSent(tap: Tap | null): string[] | undefined {
  if (tap?.type === 'send') return playersIn(tap.spots);
  return tap?.type === 'ice' ? playersIn(Object.values(tap.onIce).flat()) : undefined;
}

const toggled = (ids: readonly string[], id: string) =>
  ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];

/** With no positions, any of the skaters. */
export function SkatersPicker({ lineup, players, tap, onChange }: PickerProps) {
  const sentIds = playersSent(tap) ?? [];
  const send = (ids: string[]) =>
    onChange(ids.length > 0 ? { type: 'ice', onIce: poolSpots(ids, ids.length) } : null);
  return (
    <FieldFrame label="Went on">
      <PlayerChoices
        players={players.filter(({ id }) => ownGroup(lineup, id) !== 'G' || sentIds.includes(id))}
        chosenIds={sentIds}
        onPress={(id) => send(toggled(sentIds, id))}
      />
    </FieldFrame>
  );
}

/** One of a group's lines, or any players, starting from `onIceIds`. */
export function LinePicker(props: PickerProps & { group: Group; onIceIds: readonly string[] }) {
  const { lineup, players, group, onIceIds, tap, onChange } = props;
  const isOwn = (playerId: string) => ownGroup(lineup, playerId) === group;
  const sentIds = sentAs(tap) ? undefined : playersSent(tap);
  const sendPlayers = (ids: readonly string[]) =>
    onChange({ type: 'ice', onIce: { [group]: [...ids] } });
  const startFrom =
    tap?.type === 'line'
      ? playersOfLine(lineup.slots, tap.line)
      : (playersSent(tap) ?? onIceIds.filter(isOwn));
  return (
    <FieldFrame label={GROUP_LABELS[group]}>
      <Choices>
        {filledLines(lineup.slots, group).map((line) => {
          const isChosen = sentAs(tap) === line;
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
          onPress={(id) => sendPlayers(toggled(sentIds, id))}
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
          const isChosen = sentAs(tap) === unit;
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
  const as = sentAs(tapped);
  if (as && isUnit(as)) return <UnitPicker {...props} />;
  const groups = as
    ? [groupOfLine(as)]
    : GROUPS.filter((group) =>
        tapped.type === 'ice'
          ? tapped.onIce[group]
          : tapped.type === 'send' && tapped.group === group,
      );
  if (groups.length > 1) return <SkatersPicker {...props} />;
  if (groups[0])
    return <LinePicker {...props} group={groups[0]} onIceIds={playersSent(tapped) ?? []} />;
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
