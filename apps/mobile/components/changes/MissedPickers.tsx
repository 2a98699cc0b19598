import {
  goaliesInLines,
  isPool,
  ownGroup,
  PENALTY_KINDS,
  formatDuration,
  penaltyLengthMs,
  SKATER_GROUPS,
  type SkaterGroup,
  type PenaltyKind,
  type PlayedGame,
  type Player,
  type Tap,
} from '@hlm/shared';
import type { Missed } from '../../stores/game/missed';
import { FieldFrame } from '../kit';
import { Choice, Choices } from './Choice';
import { LinePicker, PlayerChoices, SkatersPicker, UnitPicker } from './TapPickers';

interface MissedPickerProps<Kind extends Missed['kind']> {
  played: PlayedGame;
  /** Those who dressed, by number. */
  players: readonly Player[];
  missed: Extract<Missed, { kind: Kind }>;
  onChange: (missed: Missed) => void;
}

const PENALTY_NAMES: Record<PenaltyKind, string> = {
  minor: 'Minor',
  double: 'Double minor',
  major: 'Major',
  misconduct: 'Misconduct',
};

const skatersOf = ({ lineup }: PlayedGame, players: readonly Player[]) =>
  players.filter(({ id }) => ownGroup(lineup, id) !== 'G');

export function WentOnPicker(props: MissedPickerProps<'change'> & { onIceIds: string[] }) {
  const { played, players, missed, onIceIds, onChange } = props;
  const common = { lineup: played.lineup, players };
  const pickerFor = (key: SkaterGroup | 'unit') => ({
    ...common,
    tap: missed.sent[key] ?? null,
    onChange: (tap: Tap | null) => {
      const others = key === 'unit' ? {} : { ...missed.sent, unit: null };
      onChange({ ...missed, sent: { ...others, [key]: tap } });
    },
  });
  if (isPool(played)) return <SkatersPicker {...pickerFor('F')} />;
  return (
    <>
      {SKATER_GROUPS.map((group) => (
        <LinePicker key={group} {...pickerFor(group)} group={group} onIceIds={onIceIds} />
      ))}
      <UnitPicker {...pickerFor('unit')} />
    </>
  );
}

export function PenaltyPicker({ played, players, missed, onChange }: MissedPickerProps<'penalty'>) {
  return (
    <>
      <FieldFrame label="Who sat in the box">
        <PlayerChoices
          players={skatersOf(played, players)}
          chosenIds={[missed.playerId]}
          onPress={(playerId) => onChange({ ...missed, playerId })}
        />
      </FieldFrame>
      <FieldFrame label="For">
        <Choices>
          {PENALTY_KINDS.map((penalty) => (
            <Choice
              key={penalty}
              label={PENALTY_NAMES[penalty]}
              detail={formatDuration(penaltyLengthMs(played.format, penalty))}
              isChosen={missed.penalty === penalty}
              onPress={() => onChange({ ...missed, penalty })}
              className="grow basis-[45%]"
            />
          ))}
        </Choices>
      </FieldFrame>
    </>
  );
}

export function GoaliePicker({ played, players, missed, onChange }: MissedPickerProps<'goalie'>) {
  const goalieIds = goaliesInLines(played.bench);
  const choices = (label: string, shown: readonly Player[]) => (
    <FieldFrame label={label}>
      <PlayerChoices
        players={shown}
        chosenIds={[missed.playerId]}
        onPress={(playerId) => onChange({ ...missed, playerId })}
      />
    </FieldFrame>
  );
  return (
    <>
      {choices(
        'A goalie went in',
        players.filter(({ id }) => goalieIds.includes(id)),
      )}
      {choices('Or the goalie was pulled for', skatersOf(played, players))}
    </>
  );
}
