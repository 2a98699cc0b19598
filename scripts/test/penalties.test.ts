import { strengthOf, unitKindFor } from '@hlm/shared';
import fc from 'fast-check';
import { idOfJersey, jerseyOfId } from '../gameScript/schema';
import { Coach, THREE_LINES } from './coach';

const units = {
  PP1: { F: [11, 12, 23], D: [22, 2] },
  PK1: { F: [21, 22], D: [4, 5] },
  '3A': { F: [12, 22], D: [4] },
};
const play = (steps, setup = {}) => new Coach({ lines: THREE_LINES, units, ...setup }).play(steps);
const box = ({ bench }) =>
  bench.penalties.map(({ playerId, remainingMs }) => [jerseyOfId(playerId), remainingMs / 1000]);

test('a unit is filled from the order, or cut down', () => {
  expect(play('start, wait 30, penalty 22 minor, line PK1').on()).toEqual([4, 5, 21, 23]);
  expect(play('start, penalty 11 minor, penalty 12 minor, line PK1').on()).toEqual([4, 21, 22]);
});

test('after a defender’s minor, either Next leaves four, and then five', () => {
  for (const group of ['F', 'D']) {
    const coach = play(`start, wait 30, penalty 2 minor, wait 20, roll ${group}`);
    expect(coach.on()).toHaveLength(4);
    expect(coach.play(`wait 110, roll ${group}`).on()).toHaveLength(5);
  }
});

test.each(['roll F', 'roll D', 'roll'])(
  'a defender who returns to a forward’s spot leaves it at "%s"',
  (roll) => {
    const coach = play('start, wait 30, penalty 2 minor, roll, wait 125');
    expect(coach.on('F')).toContain(2);
    coach.play(roll);
    expect(coach.on('F').map((jersey) => jersey > 10)).toEqual([true, true, true]);
    expect(coach.on('D').map((jersey) => jersey < 10)).toEqual([true, true]);
  },
);

test('any tap on Next, a line or a unit leaves the right count, whoever is in the box', () => {
  const skater = fc.constantFrom(2, 3, 4, 5, 11, 12, 21, 22, 23, 31);
  const sends = [
    'roll',
    'roll F',
    'roll D',
    ...['F1', 'F2', 'D1', 'D2', 'PK1', 'PP1'].map((key) => `line ${key}`),
  ];
  const step = fc.tuple(skater, fc.integer({ min: 1, max: 70 }), fc.constantFrom(...sends));
  const property = fc.property(fc.array(step, { minLength: 8, maxLength: 8 }), (steps) => {
    const coach = play('start');
    for (const [jersey, seconds, send] of steps) {
      if (coach.bench.penalties.length < 2) coach.play(`penalty ${jersey} minor`);
      const before = box(coach.play(`wait ${seconds}`));
      if (before.length === 0) continue;
      coach.play(send);
      expect([coach.on().length, box(coach)]).toEqual([strengthOf(coach.bench), before]);
    }
  });
  fc.assert(property, { seed: 21, numRuns: Number(process.env.SEEDS ?? 100) });
});

test.each(['roll', 'roll F', 'roll D', 'line F2', 'line F3', 'line PP1'])(
  'with the goalie pulled, "%s" leaves six',
  (send) => {
    const coach = play(`start, wait 30, pull 31, wait 20, ${send}`);
    expect(coach.on()).toHaveLength(6);
    expect([coach.play('net 30').on().length, coach.on('G')]).toEqual([5, [30]]);
  },
);

test('a skater serves a goalie’s minor', () => {
  const coach = play('start, wait 30, penalty 30 minor 12');
  expect([coach.on('G'), coach.on(), box(coach)]).toEqual([[30], [2, 3, 11, 13], [[12, 120]]]);
});

test('a goal ends the minor with the least time left, or half a double, and never a major', () => {
  expect(box(play('start, penalty 2 major, wait 220, penalty 11 minor, wait 20, goal'))).toEqual([
    [2, 60],
  ]);
  expect(box(play('start, penalty 2 major, wait 20, goal'))).toEqual([[2, 280]]);
  expect(box(play('start, penalty 2 minor, wait 20, penalty 3 minor, goal'))).toEqual([[3, 120]]);
  expect(box(play('start, penalty 2 4:00, wait 20, goal, wait 10'))).toEqual([[2, 110]]);
});

test('a minor is the game’s own length', () => {
  const coach = play('start, penalty 2 minor, penalty 3 double', { minorSec: 90 });
  expect(box(coach).map(([, seconds]) => seconds)).toEqual([90, 90, 90]);
});

test('a misconduct starts when the minor ends, and the team is short for the minor only', () => {
  const coach = play('start, penalty 12 minor, penalty 12 misconduct, wait 130, roll');
  expect([coach.on().length, coach.bench.sitting[idOfJersey(12)].remainingMs]).toEqual([
    5, 590_000,
  ]);
});

test('a minor carried into three a side leaves the game three a side', () => {
  const coach = play(
    'start, wait 1170, penalty 11 minor, wait 30, next, line 3A, start, wait 100, roll',
  );
  expect([box(coach), coach.on().length]).toEqual([[], 3]);
});

test('the units’ page follows from the log alone', () => {
  const kindAfter = (steps) => unitKindFor(play(`start, wait 9, ${steps}, restart`).bench);
  expect(['line PP1', 'line PP1, roll', 'penalty 2 minor'].map(kindAfter)).toEqual([
    'PP',
    undefined,
    'PK',
  ]);
});
