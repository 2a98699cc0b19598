import { countOf, recordedGameOf } from '@hlm/shared';
import { askToConfirm } from '../../stores/feedback';
import { discardRefused, recordingsLostWith, type RefusedWrite } from '../../stores/refused';

export async function confirmDiscard(entry: RefusedWrite): Promise<void> {
  const games = recordingsLostWith(entry).map(({ game, recording }) => {
    const { shifts } = recordedGameOf(recording, Date.now());
    return `The ice time recorded on this device for the ${game.opponent} game is erased: ${countOf(shifts.length, 'shift')}.`;
  });
  const waiting = entry.dependants.length;
  const message = [
    ...games,
    ...(waiting > 0 ? [`It takes ${countOf(waiting, 'later change')} with it.`] : []),
    'This can’t be undone.',
  ].join(' ');
  const title = games.length > 0 ? 'Discard a recorded game?' : 'Discard this change?';
  if (
    await askToConfirm({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      destructive: true,
    })
  )
    discardRefused(entry);
}
