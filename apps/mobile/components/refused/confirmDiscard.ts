import { countOf } from '@hlm/shared';
import { askToConfirm } from '../../stores/feedback';
import { discardRefused, type RefusedWrite } from '../../stores/refused';

function consequenceOf(entry: RefusedWrite): string {
  const waiting = entry.dependants.length;
  return waiting > 0 ? `It takes ${countOf(waiting, 'later change')} with it. ` : '';
}

export async function confirmDiscard(entry: RefusedWrite): Promise<void> {
  // Not deleting something loses nothing.
  if (entry.field === 'covers') return discardRefused(entry);
  const confirmed = await askToConfirm({
    title: 'Discard this change?',
    message: `${consequenceOf(entry)}This can’t be undone.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (confirmed) discardRefused(entry);
}
