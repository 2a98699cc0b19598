import { LINE_SLOTS, lineTitle, siblingLines, tradeLines, type LineKey } from '@hlm/shared';
import { ActionSheet } from '../../kit';
import { tileOf } from '../board/lineup';
import type { EditingProps } from './BoardSheet';

export function TradeLineSheet({
  line,
  lineup,
  onChange,
  onClose,
}: EditingProps & { line: LineKey }) {
  const namesOn = (other: LineKey) =>
    LINE_SLOTS[other].flatMap((slot) => tileOf(lineup, lineup.slots[slot]).name ?? []).join(' · ');
  return (
    <ActionSheet
      title={lineTitle(line)}
      onClose={onClose}
      actions={siblingLines(line).map((other) => ({
        icon: 'swap-vertical',
        label: `Swap with ${lineTitle(other)}`,
        detail: namesOn(other) || 'Empty',
        onPress: () => onChange(tradeLines(lineup.slots, line, other)),
      }))}
    />
  );
}
