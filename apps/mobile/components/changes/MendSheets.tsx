import {
  describeEvent,
  formatClock,
  periodName,
  removeEntry,
  sortByJersey,
  withNumbersWorn,
  type ChangeEvent,
  type ClockEvent,
  type ShownGame,
} from '@hlm/shared';
import { useSeasonRecords } from '../../hooks/useTeam';
import { attempt } from '../../stores/shell/feedback';
import { changePeriodLengths, mend } from '../../stores/game/mends';
import { ActionSheet } from '../kit';
import { FormatSheet } from '../schedule/FormatSheet';
import { ChangeSheet } from './ChangeSheet';
import { MissedChangeSheet } from './MissedChangeSheet';

export type MendSheet =
  | ChangeEvent
  | ClockEvent
  | { kind: 'missed'; period: number; clockMs?: number }
  | { kind: 'lengths' };

interface MendSheetsProps {
  shown: ShownGame;
  sheet: MendSheet;
  onClose: () => void;
}

function ClockEntrySheet({ shown, sheet, onClose }: MendSheetsProps & { sheet: ClockEvent }) {
  const { replay, entry, period, clockMs } = sheet;
  const { format, lineup } = shown.played;
  const wording =
    entry.type === 'next'
      ? {
          label: 'Take back the period’s end',
          detail: `All that was tapped since goes into the ${periodName(format, period)}.`,
        }
      : {
          label: 'Remove this clock setting',
          detail: 'The changes around it go back to the times they were tapped at.',
        };
  const remove = () =>
    attempt(() => mend(shown.game, replay.sessionId, removeEntry(replay, entry)));
  return (
    <ActionSheet
      title={`${describeEvent(sheet, lineup.players).text} at ${formatClock(clockMs)}`}
      onClose={onClose}
      actions={[{ ...wording, icon: 'arrow-undo', destructive: true, onPress: remove }]}
    />
  );
}

export function MendSheets({ shown, sheet, onClose }: MendSheetsProps) {
  const { game, played } = shown;
  const roster = withNumbersWorn(useSeasonRecords('players', game.seasonId), played.lineup);
  const players = sortByJersey(roster.filter(({ id }) => id in played.lineup.players));
  const common = { shown, players, onClose };
  switch (sheet.kind) {
    case 'change':
      return <ChangeSheet {...common} event={sheet} />;
    case 'missed':
      return <MissedChangeSheet {...common} period={sheet.period} clockMs={sheet.clockMs} />;
    case 'clock':
      return <ClockEntrySheet shown={shown} sheet={sheet} onClose={onClose} />;
    case 'lengths':
      return (
        <FormatSheet
          lengthsOnly
          format={played.format}
          onSave={(format) => changePeriodLengths(shown, format)}
          onClose={onClose}
        />
      );
  }
}
