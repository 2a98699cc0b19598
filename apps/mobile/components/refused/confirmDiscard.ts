import { countOf } from '@hlm/shared';
import { askToConfirm } from '../../stores/shell/feedback';
import { discardRefused, type RefusedWrite } from '../../stores/sync/refused';

function consequencesOf({ write, dependants }: RefusedWrite): string {
  const addsPlayers = write.type === 'createPlayer' || write.type === 'importPlayers';
  return [
    dependants.length > 0 && `It takes ${countOf(dependants.length, 'later change')} with it.`,
    addsPlayers && 'Any ice time of those it adds will show as “Removed player”.',
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export async function confirmDiscard(entry: RefusedWrite): Promise<void> {
  // Not deleting something loses nothing.
  if (entry.field === 'covers') return discardRefused(entry);
  const confirmed = await askToConfirm({
    title: 'Discard this change?',
    message: consequencesOf(entry),
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (confirmed) discardRefused(entry);
}
