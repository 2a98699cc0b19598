import { lengthOf, likelyClosing, overlapMs, sum } from '@hlm/shared';
import fc from 'fast-check';
import { Coach, THREE_LINES } from './coach';

const PERIOD_SEC = 720;
const CENTRES = [12, 22, 32];
const numRuns = Number(process.env.SEEDS ?? 25);
const check = (...given) => fc.assert(fc.property(...given), { seed: 22, numRuns });

/** A shift at the rink, with the whistle that may end it. */
const shift = fc.record({
  playSec: fc.integer({ min: 30, max: 80 }),
  stopSec: fc.oneof(fc.constant(0), fc.integer({ min: 15, max: 70 })),
  notices: fc.boolean(),
  // The second line gets few turns, so that someone is clearly behind.
  step: fc.constantFrom(0, 0, 0, 0, 1),
});
const shifts = fc.array(shift, { minLength: 24, maxLength: 24 });

const COACHES = {
  always: () => true,
  sometimes: ({ notices }) => notices,
  never: () => false,
};

/** Plays one period up to the horn, and returns the true lengths of its forwards' shifts. */
function playPeriod(coach, plan, pauses, atChange = (_turn) => {}) {
  const truth = [];
  let line = 1;
  for (const [turn, each] of plan.entries()) {
    const leftSec = PERIOD_SEC - sum(truth.map(({ playSec }) => playSec));
    const isLast = leftSec < each.playSec + 20;
    truth.push({ line, playSec: isLast ? leftSec : each.playSec });
    coach.play(`wait ${truth.at(-1).playSec}`);
    if (isLast) break;
    const halfSec = each.stopSec / 2;
    const isPaused = each.stopSec > 0 && pauses(each);
    coach.play(isPaused ? `pause, wait ${halfSec}` : `wait ${halfSec}`);
    atChange(turn);
    line = each.step && line !== 2 ? 2 : line === 1 ? 3 : 1;
    coach.play(`line F${line}, wait ${halfSec}${isPaused ? ', start' : ''}`);
  }
  return truth;
}
const newCoach = () => new Coach({ lines: THREE_LINES, periodsSec: [PERIOD_SEC, PERIOD_SEC] });

describe.each(Object.keys(COACHES))('a coach who pauses %s', (habit) => {
  const pauses = COACHES[habit];

  test('sees the totals grow at every change, meets no question, and keeps every shift', () => {
    check(shifts, (plan) => {
      const coach = newCoach().play('start');
      let totalSec = 0;
      const truth = playPeriod(coach, plan, pauses, () => {
        expect(sum(coach.seconds(...CENTRES))).toBeGreaterThan(totalSec);
        totalSec = sum(coach.seconds(...CENTRES));
      });
      for (const type of ['next', 'end'])
        expect(likelyClosing(coach.replayOn(), type, coach.at)).toBeDefined();
      coach.play('next');
      expect(CENTRES.flatMap((jersey) => coach.shifts(jersey))).toHaveLength(truth.length);
      expect(sum(coach.seconds(...CENTRES))).toBe(PERIOD_SEC);
    });
  });

  test('finds whoever was clearly behind still behind after the horn', () => {
    check(shifts, (plan) => {
      const coach = newCoach().play('start');
      playPeriod(coach, plan, pauses);
      const behind = CENTRES.filter((jersey) => coach.behind(jersey) >= 120);
      coach.play('next');
      expect(behind.filter((jersey) => coach.behind(jersey) <= 0)).toEqual([]);
    });
  });

  test('gets totals near the truth', () => {
    const errorsSec = [];
    check(shifts, (plan) => {
      const coach = newCoach().play('start');
      const truth = playPeriod(coach, plan, pauses);
      coach.play('next');
      CENTRES.forEach((jersey, index) => {
        const own = truth.filter(({ line }) => line === index + 1).map(({ playSec }) => playSec);
        errorsSec.push(Math.abs(coach.seconds(jersey)[0] - sum(own)));
      });
    });
    expect(sum(errorsSec) / errorsSec.length).toBeLessThanOrEqual(habit === 'always' ? 0 : 20);
  });

  test('has a fitted penalty last its length, with nobody on the ice and in the box at once', () => {
    check(shifts, fc.integer({ min: 0, max: 4 }), (plan, penaltyTurn) => {
      const coach = newCoach().play('start');
      playPeriod(
        coach,
        plan,
        pauses,
        (turn) => turn === penaltyTurn && coach.play('penalty 11 minor'),
      );
      const { phases, shifts: all } = coach.play('next').game;
      const inBox = phases.filter(({ squad }) => Object.values(squad.out).includes('penalty'));
      expect(Math.abs(sum(inBox.map(lengthOf)) - 120_000)).toBeLessThanOrEqual(2000);
      const on = inBox.flatMap((phase) =>
        all.filter((s) => phase.squad.out[s.playerId] && overlapMs(s, phase)),
      );
      expect(on).toEqual([]);
    });
  });
});

test('a coach who never taps Start keeps every shift too', () => {
  check(shifts, (plan) => {
    const coach = newCoach().play('wait 600');
    const truth = playPeriod(coach, plan, COACHES.never);
    expect(likelyClosing(coach.replayOn(), 'next', coach.at)).toBeDefined();
    coach.play('next');
    expect(CENTRES.flatMap((jersey) => coach.shifts(jersey))).toHaveLength(truth.length);
  });
});
