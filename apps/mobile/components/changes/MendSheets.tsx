import {
  periodName,
  sortByJersey,
  withNumbersWorn,
  type ChangeEvent,
  type ClockEvent,
} from '@hlm/shared';
import { useSeasonRecords } from '../../hooks/useTeam';
import { mend, type ShownGame } from '../../stores/game/mends';
import { FormatSheet } from '../schedule/FormatSheet';
import { ChangeSheet } from './ChangeSheet';
import { ClockEntrySheet } from './ClockEntrySheet';
import { MissedChangeSheet } from './MissedChangeSheet';
import type { TimeInput } from './timeInput';

export type MendSheet =
  | ChangeEvent
  | ClockEvent
  | { kind: 'missed'; period?: number; pointedMs?: number }
  | { kind: 'lengths' };

interface MendSheetsProps {
  shown: ShownGame;
  sheet: MendSheet;
  input: TimeInput;
  onClose: () => void;
}

export function MendSheets({ shown, sheet, input, onClose }: MendSheetsProps) {
  const { game, played } = shown;
  const roster = withNumbersWorn(useSeasonRecords('players', game.seasonId), played.lineup);
  const players = sortByJersey(roster.filter(({ id }) => id in played.lineup.players));
  const common = { shown, input, players, onClose };
  switch (sheet.kind) {
    case 'change':
      return <ChangeSheet {...common} change={sheet.change} />;
    case 'missed': {
      const where = sheet.period ? `, ${periodName(played.format, sheet.period)}` : '';
      return (
        <MissedChangeSheet
          {...common}
          title={`Missed change${where}`}
          pointedMs={sheet.pointedMs}
        />
      );
    }
    case 'clock':
      return <ClockEntrySheet shown={shown} event={sheet} onClose={onClose} />;
    case 'lengths':
      return (
        <FormatSheet
          lengthsOnly
          format={played.format}
          onSave={(format) => mend(game, played.replay, [{ type: 'format', format }])}
          onClose={onClose}
        />
      );
  }
}
