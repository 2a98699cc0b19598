import { countOf, recordedGameOf } from '@hlm/shared';
import { askToConfirm } from '../../stores/feedback';
import { discardRefused, recordingLostWith, type RefusedWrite } from '../../stores/refused';

function consequenceOf(entry: RefusedWrite): string {
  const lost = recordingLostWith(entry);
  if (lost) {
    const { shifts } = recordedGameOf(lost.recording, Date.now());
    return `The ice time recorded on this device for the ${lost.game.opponent} game is erased: ${countOf(shifts.length, 'shift')}. `;
  }
  const waiting = entry.dependants.filter(({ write }) => write.type !== 'uploadRecording').length;
  return waiting > 0 ? `It takes ${countOf(waiting, 'later change')} with it. ` : '';
}

export async function confirmDiscard(entry: RefusedWrite): Promise<void> {
  // Not deleting something loses nothing.
  if (entry.field === 'covers') return discardRefused(entry);
  const confirmed = await askToConfirm({
    title: recordingLostWith(entry) ? 'Discard a recorded game?' : 'Discard this change?',
    message: `${consequenceOf(entry)}This can’t be undone.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (confirmed) discardRefused(entry);
}
