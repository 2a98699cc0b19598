import { lineTitle, siblingLines, spotsOfLine, tradeLines, type LineOrUnit } from '@hlm/shared';
import { ActionSheet } from '../../kit';
import { faceAt } from '../board/placement';
import type { EditingProps } from './editingProps';

export function TradeLineSheet({
  line,
  placement,
  onChange,
  onClose,
}: EditingProps & { line: LineOrUnit }) {
  const namesOn = (other: LineOrUnit) =>
    spotsOfLine(other)
      .flatMap((spot) => faceAt(placement, spot).name ?? [])
      .join(' · ');
  return (
    <ActionSheet
      title={lineTitle(line)}
      onClose={onClose}
      actions={siblingLines(line).map((other) => ({
        icon: 'swap-vertical',
        label: `Swap with ${lineTitle(other)}`,
        detail: namesOn(other) || 'Empty',
        onPress: () => onChange(tradeLines(placement.spots, line, other)),
      }))}
    />
  );
}
