import {
  changesOf,
  clockAt,
  describeClosing,
  describeMatching,
  formatClock,
  likelyClosing,
  likelyPeriodStart,
  lineRestMs,
  matchingFor,
  parseClock,
  sum,
  summarise,
} from '@hlm/shared';
import { Coach, linesOf, THREE_LINES } from './coach';

const play = (steps, setup = {}) =>
  new Coach({ lines: THREE_LINES, periodsSec: [900, 900, 900], ...setup }).play(steps);
const closing = (coach, type = 'next') => likelyClosing(coach.replayOn(), type, coach.at);
const centreShifts = (coach) => [12, 22, 32].flatMap((jersey) => coach.shifts(jersey));
const periodsSec = ({ game }) => game.periods.map((p) => (p.startClockMs - p.endClockMs) / 1000);

describe('past 0:00', () => {
  test('a line that is left out is rested and behind all along, and after the horn', () => {
    const coach = play('start').play('wait 60, roll', 15);
    coach.play('wait 60, line F3, wait 60, line F1', 7);
    expect(formatClock(coach.bench.clockMs)).toBe('+14:00');
    expect(lineRestMs(coach.bench, 'F2')).toBe(900_000);
    const behind = () => [12, 22, 32].map((jersey) => coach.behind(jersey) >= 60);
    expect(behind()).toEqual([false, true, false]);
    coach.play('wait 30, next');
    expect(behind()).toEqual([false, true, false]);
  });

  test('a minor runs out, and the next period opens with five', () => {
    const lines = linesOf([11, 12, 13, 21, 22, 23, 31, 0, 33], [2, 3, 4, 5, 6, 7]);
    const coach = play('start', { lines }).play('wait 60, roll', 18).play('penalty 12 minor');
    coach.play('wait 60, roll', 8).play('wait 30, next');
    expect([coach.bench.penalties, coach.on().length]).toEqual([[], 5]);
    expect(sum(coach.seconds(11, 12, 13, 21, 22, 23, 31, 33))).toBe(3 * 900 - 120);
  });

  test('penalties alone show that play went on', () => {
    const coach = play(
      'start, wait 920, penalty 2 minor, wait 70, penalty 3 minor, wait 130, next',
    );
    expect([coach.game.periods[0].isFitted, coach.bench.penalties]).toEqual([true, []]);
  });

  test('a clock that was left running stops adding time', () => {
    expect(play('start, wait 500000').seconds(12)).toEqual([1800]);
  });
});

describe('a penalty with stoppages in it', () => {
  const ranOut = () => play('start, wait 60, penalty 12 minor, roll, wait 60, roll, wait 70');

  test('puts the player on, until one tap says that they are still in the box', () => {
    expect(ranOut().on()).toContain(12);
    const coach = ranOut().play('still 12, wait 30, roll');
    expect([coach.on().length, coach.seconds(12)]).toEqual([4, [60]]);
    expect(coach.play('wait 40, return 12').on()).toHaveLength(5);
  });

  test('is too late to hold after the next change', () => {
    expect(ranOut().play('roll, still 12').bench.penalties).toEqual([]);
  });

  test('is fitted to its own length', () => {
    const coach = ranOut().play('still 12, wait 30, roll, wait 40, return 12');
    coach.play('wait 60, roll', 20).play('next');
    expect(sum(coach.seconds(11, 12, 13, 21, 22, 23, 31, 32, 33))).toBe(3 * 900 - 120);
  });

  test('that is held over the horn goes by the clock again', () => {
    const coach = play('start').play('wait 60, roll', 20).play('penalty 12 minor, wait 125');
    coach.play('still 12, wait 5, next, start, wait 120');
    expect(coach.bench.penalties).toEqual([]);
  });
});

describe('Next period', () => {
  test('asks nothing within 30 s of 0:00, or past it', () => {
    const said = (coach) => describeClosing(coach.replayOn(), closing(coach), coach.at);
    expect(said(play('start, wait 896'))).toBe('The 1st period ended at 0:00');
    expect(periodsSec(play('start, wait 896, next'))).toEqual([900, 0]);
    expect(said(play('start').play('wait 60, roll', 20))).toBe(
      'The 1st period was fitted to the horn',
    );
  });

  test('asks with more time left, and takes either answer', () => {
    expect(closing(play('start, wait 800'))).toBeUndefined();
    expect(periodsSec(play('start, wait 800, next'))).toEqual([800, 0]);
    expect(periodsSec(play('start, wait 800, next horn'))).toEqual([900, 0]);
  });

  test('leaves a right clock alone, whenever the starters are tapped', () => {
    const paused = () =>
      play('start').play('wait 60, pause, wait 20, roll, start', 14).play('wait 60');
    const right = centreShifts(paused().play('next'));
    for (const rest of [
      'wait 40, roll, wait 8',
      'pause, wait 40, roll, wait 40',
      'wait 500, roll, wait 60',
      'wait 600',
    ])
      expect(centreShifts(paused().play(`${rest}, next`))).toEqual(right);
  });

  test('tapped late in the intermission gives the same as at the horn', () => {
    const unpaused = () => play('start').play('wait 60, roll', 24);
    expect(centreShifts(unpaused().play('wait 600, next'))).toEqual(
      centreShifts(unpaused().play('wait 60, next')),
    );
  });

  test('tapped by mistake past 0:00 and undone leaves the clock running', () => {
    const coach = play('start').play('wait 60, roll', 20).play('next, wait 5, undo, wait 5');
    expect(clockAt(coach.replayOn(), coach.at)).toMatchObject({
      running: true,
      overrunMs: 310_000,
    });
  });

  test('can be taken the other way afterwards, and back', () => {
    const coach = play('start').play('wait 60, roll', 20).play('next, start, wait 60');
    const fitted = centreShifts(coach);
    expect(centreShifts(coach.play('otherwise'))).toEqual(Array(16).fill(60));
    expect(centreShifts(coach.play('undo'))).toEqual(fitted);
  });
});

describe('the next period began here', () => {
  const twoPeriods = (restSec) =>
    play('start').play('wait 60, roll', 24).play(`wait ${restSec}, roll`).play('wait 60, roll', 24);

  test.each([600, 150])(
    'splits a forgotten period, and nobody gets %i s of intermission',
    (restSec) => {
      const coach = twoPeriods(restSec).play('wait 60, end');
      const change = likelyPeriodStart(coach.game);
      expect(changesOf(coach.replayOn(), 1).findIndex(({ at }) => at === change.at)).toBe(24);
      coach.play('began 25');
      expect([periodsSec(coach), coach.game.isLive]).toEqual([[900, 900], false]);
      expect(centreShifts(coach).filter((seconds) => Math.abs(seconds - 36) > 10)).toEqual([]);
      expect(centreShifts(coach)).toHaveLength(50);
      expect(periodsSec(coach.play('undo'))).toEqual([900]);
    },
  );

  test('splits three periods that were played as one', () => {
    const coach = play('start').play('wait 60, roll', 44).play('wait 60, end, began 15, began 30');
    expect(summarise(coach.game).playedMs).toBe(2_700_000);
    expect(new Set(centreShifts(coach))).toEqual(new Set([60]));
  });

  test('works while the game goes on', () => {
    const coach = twoPeriods(600).play('began 25');
    expect(clockAt(coach.replayOn(), coach.at)).toMatchObject({
      period: 2,
      running: true,
      overrunMs: 540_001,
    });
  });

  test('moves a period’s end that was tapped after the next faceoff', () => {
    const late = () =>
      play('start')
        .play('wait 60, roll', 24)
        .play('wait 600, roll')
        .play('wait 60, roll', 2)
        .play('next, start, wait 60');
    expect(Math.max(...centreShifts(late()))).toBeLessThanOrEqual(60);
    const coach = late().play('began 25');
    expect([periodsSec(coach), coach.bench.period]).toEqual([[900, 180], 2]);
  });
});

test('a period whose clock was never started keeps every shift, and asks nothing', () => {
  const coach = play('wait 700').play('roll, wait 70', 20);
  expect(closing(coach)?.finish).toBe('fit');
  coach.play('next');
  expect([centreShifts(coach).length, coach.shifts(12)[0]]).toEqual([21, 60]);
  expect(Math.min(...centreShifts(coach))).toBeGreaterThan(35);
});

test('a pause that was forgotten through several whistles keeps every shift', () => {
  const coach = play('start')
    .play('wait 60, roll', 5)
    .play('wait 30, pause')
    .play('wait 90, roll', 12);
  expect(centreShifts(coach.play('wait 60, next horn'))).toHaveLength(18);
});

describe('the rink’s reading', () => {
  const said = (coach, reading) => {
    const matching = matchingFor(coach.replayOn(), parseClock(reading), coach.at);
    return describeMatching(coach.replayOn(), matching, coach.at);
  };
  const fiveShifts = () => play('start').play('wait 60, roll', 4).play('wait 60');

  test('takes an injury off the shift that held it', () => {
    const coach = play('start')
      .play('wait 60, roll', 3)
      .play('wait 300, roll')
      .play('wait 60, roll', 3);
    coach.play('wait 30, rink 7:30');
    expect(centreShifts(coach).sort()).toEqual([30, ...Array(7).fill(60)]);
  });

  test('takes about one stoppage off the latest shift, and spreads more', () => {
    expect(said(fiveShifts(), '10:30')).toBe('Took 0:30 off this shift');
    expect(fiveShifts().play('rink 10:30').shifts(22)).toEqual([60, 30]);
    expect(said(fiveShifts(), '12:00')).toBe('Spread 2:00 over the period');
    expect(said(fiveShifts(), '9:50')).toBe('Added 0:10 to this shift');
  });

  test('never takes a whole shift', () => {
    const coach = play('start, wait 60, roll, wait 20, roll, wait 20, rink 14:10');
    expect(centreShifts(coach)).toHaveLength(3);
  });

  test('gives missing time to the pause in which play went on', () => {
    const coach = play('start, wait 60, pause, wait 20, roll, wait 55, roll, wait 20, rink 13:00');
    expect(coach.seconds(12, 22, 32)).toEqual([60, 40, 20]);
  });

  test('can be taken the other way, changes later', () => {
    const then = 'wait 30, roll, wait 20';
    const [set, fit] = ['clock', 'fit'].map((verb) => fiveShifts().play(`${verb} 10:30, ${then}`));
    const [wasSet, wasFit] = [centreShifts(set), centreShifts(fit)];
    expect(centreShifts(set.play('otherwise'))).toEqual(wasFit);
    expect(centreShifts(fit.play('otherwise'))).toEqual(wasSet);
  });
});

test('a period’s length set by mistake is undone whole', () => {
  const coach = play('start, wait 100, roll, wait 20, length 1:00, undo');
  expect([coach.game.format.periodsSec[0], coach.seconds(12, 22)]).toEqual([900, [100, 20]]);
});

test('a missed change can be a penalty, or a pulled goalie', () => {
  const coach = play('start, wait 200, missed 14:00 penalty 12 minor, missed 11:50 pull 21');
  expect([coach.shifts(12), coach.seconds(21), coach.on('G')]).toEqual([[60, 20], [10], []]);
});

test('the manual’s worked game comes out as it says', () => {
  const steps =
    'start, wait 60, roll F, wait 80, line F1, wait 5, undo, wait 5, roll F, wait 60, roll F, wait 30, next';
  const coach = play(steps, { periodsSec: [180, 180] });
  expect([centreShifts(coach), coach.behind(32)]).toEqual([[46, 25, 65, 44], 16]);
});
