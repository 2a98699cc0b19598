import {
  clockAt,
  likelyEnding,
  periodName,
  type Entry,
  type Finish,
  type Replay,
} from '@hlm/shared';
import { openBenchSheet } from './benchView';
import { attempt, showToast } from '../shell/feedback';
import { gameNow } from './gameLog';
import { actOnBench, enterOnBench, liveGame, takeBack } from './gameMode';

/** A clock this near the horn was right either way. */
const CLOSE_ENOUGH_MS = 5000;

/** Whether it matters how a period is ended at that moment. */
export function isOffTheHorn(replay: Replay, at: number): boolean {
  const { clockMs, overrunMs } = clockAt(replay, at);
  return clockMs > 0 || overrunMs > CLOSE_ENOUGH_MS;
}

/** Ends the period, or the game, as of when its button was tapped. */
export const finishPeriod = (type: 'next' | 'end', finish: Finish, tappedAt: number) =>
  enterOnBench({ type, finish }, tappedAt);

/** Once shifts have been tapped past 0:00, a nudge would wipe them out, so it asks for the reading. */
export function nudgeClock(byMs: number): void {
  const { replay, clock } = liveGame();
  if (clock.clockMs === 0 && likelyEnding(replay, gameNow()) === 'fit')
    openBenchSheet({ name: 'clock' });
  else actOnBench({ type: 'nudge', byMs });
}

/** The tap that began the present period. */
export function periodStartOf(replay: Replay): Entry | undefined {
  const { marks } = replay.timeline;
  const first = marks.find(({ period }) => period === replay.bench.period)?.entry;
  return first?.type === 'next' ? first : undefined;
}

/** One tap at the horn when the taps show what is meant, with the other way on offer. Else it asks. */
export function nextPeriod(): void {
  const { replay, bench } = liveGame();
  const at = gameNow();
  const likely = clockAt(replay, at).clockMs === 0 ? likelyEnding(replay, at) : undefined;
  const matters = isOffTheHorn(replay, at);
  if (matters && !likely) return openBenchSheet({ name: 'next' });
  const isFit = likely === 'fit';
  void attempt(() => {
    const entry = finishPeriod('next', isFit ? 'fit' : undefined, at);
    if (!entry || !matters) return;
    const name = periodName(bench.format, bench.period);
    showToast(isFit ? `The ${name} was fitted to the horn` : `The ${name} ended at 0:00`, {
      label: isFit ? 'End at 0:00' : 'Fit to the horn',
      onPress: () => {
        if (liveGame().undoable?.id !== entry.id) return showToast('Use Undo to go back that far');
        takeBack(entry);
        void attempt(() => finishPeriod('next', isFit ? undefined : 'fit', at));
      },
    });
  });
}
