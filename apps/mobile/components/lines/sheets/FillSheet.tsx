import { countOf, fillEmptySlots, placeEveryone, type Spots } from '@hlm/shared';
import { ActionSheet } from '../../kit';
import type { Placement } from '../board/placement';
import type { EditingProps } from './editingProps';

export const sizeOf = (patch: Spots): number => Object.keys(patch).length;

/** The two ways to fill the empty slots. Neither uses a player who is out. */
export function fillsOf({ spots, roster, outIds }: Placement) {
  const available = roster.filter(({ id }) => !outIds.includes(id));
  return { own: fillEmptySlots(spots, available), everyone: placeEveryone(spots, available) };
}

/** Asked only when keeping to positions would leave someone out. */
export function FillSheet({ placement, onChange, onClose }: EditingProps) {
  const { own, everyone } = fillsOf(placement);
  return (
    <ActionSheet
      title="Fill empty slots"
      onClose={onClose}
      actions={[
        {
          icon: 'people',
          label: 'Place everyone',
          detail: `${countOf(sizeOf(everyone), 'player')}, out of position where needed`,
          onPress: () => onChange(everyone),
        },
        sizeOf(own) > 0 && {
          icon: 'locate',
          label: 'Own positions only',
          detail: countOf(sizeOf(own), 'player'),
          onPress: () => onChange(own),
        },
      ]}
    />
  );
}
