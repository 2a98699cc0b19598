import {
  dressesGoalie,
  entriesFor,
  isShiftOver,
  lineupTap,
  summarise,
  withEntries,
} from '@hlm/shared';
import { idOfJersey } from '../gameScript/schema';
import { Coach, gapOf, linesOf, THREE_LINES } from './coach';

const NINE = [11, 12, 13, 21, 22, 23, 31, 32, 33];
const SIX = [2, 3, 4, 5, 6, 7];
const threeLines = (setup = {}) => new Coach({ lines: THREE_LINES, periodsSec: [3600], ...setup });

test.each([4, 3])('at %i a side everyone takes their turn', (skaters) => {
  const coach = threeLines({ skaters }).play('start').play('wait 60, roll', 36);
  expect(new Set(coach.seconds(...NINE))).toEqual(new Set([480]));
  expect(new Set(coach.seconds(...SIX))).toEqual(new Set([skaters === 4 ? 720 : 360]));
});

test('with no positions and no goalie, all are one group and are evened out', () => {
  const all = [11, 12, 13, 21, 22, 23, 31, 2, 3];
  const lines = linesOf(all.slice(0, 6), [2, 3], 0);
  const coach = threeLines({ lines, spares: [31], rotation: 'pool', skaters: 4 });
  coach.play('start').play('wait 60, roll', 45);
  expect(new Set(coach.seconds(...all))).toEqual(new Set([1200]));
  expect(summarise(coach.game).groups.map(({ name }) => name)).toEqual(['Skaters']);
  expect(dressesGoalie(coach.bench)).toBe(false);
});

test('with even time, a lead from some long shifts closes', () => {
  const coach = threeLines({ rotation: 'even' });
  coach.play('start').play('wait 180, line F2, wait 60, line F3, wait 60, line F1', 2);
  expect(gapOf(coach.seconds(...NINE))).toBe(240);
  expect(gapOf(coach.play('wait 60, roll', 30).seconds(...NINE))).toBeLessThanOrEqual(60);
});

test.each(['position', 'even'])('six of eight forwards alternate, by "%s"', (rotation) => {
  const lines = linesOf([11, 12, 13, 21, 22, 23, 31, 0, 33], SIX);
  const coach = threeLines({ lines, rotation }).play('sit 13, sit 21, start');
  coach.play('wait 120, roll', 20);
  expect(new Set(coach.seconds(11, 12, 22, 23, 31, 33))).toEqual(new Set([1200]));
});

test('a late arrival goes soon, and nobody loses their place', () => {
  const lines = linesOf([11, 12, 13, 21, 22, 23, 31, 0, 33], SIX);
  const coach = threeLines({ lines }).play('sit 21, start').play('wait 60, roll', 9);
  const before = coach.bench.order;
  expect(coach.play('back 21').bench.order).toEqual(before);
  expect(coach.next('F')).toContain(21);
});

test('a late arrival whose slot went to a call-up is a spare', () => {
  const coach = threeLines().play('sit 21, start, wait 60, roll');
  const callUp = lineupTap(coach.bench, { slots: { F2LW: idOfJersey(55) } });
  const signature = {
    newId: () => idOfJersey(999),
    userId: idOfJersey(100),
    deviceId: 'coach',
    at: coach.at,
  };
  const entries = entriesFor(coach.replayOn(), [{ type: 'change', taps: [callUp] }], signature);
  coach.logs.coach = withEntries(coach.log, entries);
  coach.play('wait 60, roll', 5).play('back 21');
  expect(coach.rolls(3).join(' ')).toContain('21');
});

describe.each(['position', 'even'])('a spare gets a fair game, by "%s"', (rotation) => {
  test.each([
    ['a seventh defender', [...NINE, 41, 42], SIX, 8],
    ['a thirteenth forward', [...NINE, 41, 42, 43], SIX.slice(0, 5), 51],
  ])('%s', (_, forwards, defence, spare) => {
    const coach = threeLines({ lines: linesOf(forwards, defence), spares: [spare], rotation });
    coach.play('start').play('wait 60, roll', 45);
    const behind = [...forwards, ...defence, spare].map((jersey) => coach.behind(jersey));
    expect(Math.max(...behind)).toBeLessThanOrEqual(90);
  });
});

test('a few seconds as a fill-in cost neither the player nor their line a turn', () => {
  const coach = threeLines().play('start, wait 40, sub 13 23, wait 5');
  expect(coach.next('F')).toEqual([21, 22, 23]);
  expect(coach.play('sub 23 13, wait 10').next('F')).toEqual([21, 22, 23]);
  const short = threeLines({ lines: linesOf(NINE.slice(0, 7), SIX) }).play('start, wait 40');
  const due = short.next('F');
  expect(short.play('sub 13 23, wait 5, sub 23 13').next('F')).toEqual(due);
});

test.each(['position', 'even'])('one injury leaves the other lines whole, by "%s"', (rotation) => {
  const rolls = threeLines({ rotation }).play('start, wait 30, hurt 13').rolls(12);
  expect(rolls.slice(0, 2)).toEqual(['21 22 23', '31 32 33']);
  expect(rolls.filter((on) => !/^(21 22 23|31 32 33|11 12 \d\d)$/.test(on))).toEqual([]);
});

test('the only goalie starts, even from the backup’s slot', () => {
  expect(threeLines({ lines: { ...THREE_LINES, G1: null, G2: 35 } }).on('G')).toEqual([35]);
});

test('a team with no defence fills the ice with forwards', () => {
  const coach = threeLines({ lines: linesOf([...NINE, 41], []) }).play('start, wait 60, roll');
  expect(coach.on()).toHaveLength(5);
});

test('of two lines under even time, the one that is ahead is called in early', () => {
  const lines = linesOf(NINE.slice(0, 6), SIX);
  const after = (steps) =>
    isShiftOver(threeLines({ lines, rotation: 'even' }).play(steps).game, 'F');
  expect(after('start, wait 60, roll, wait 60, roll, wait 50')).toBe(false);
  expect(after('start, wait 150, roll, wait 60, roll, wait 50')).toBe(true);
  expect(after('start, wait 150, roll, wait 50')).toBe(false);
});
