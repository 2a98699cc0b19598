import { canSkate, strengthOf, sum } from '@hlm/shared';
import fc from 'fast-check';
import { idOfJersey } from '../gameScript/schema';
import { Coach, gapOf, jerseys, linesOf } from './coach';

const numRuns = Number(process.env.SEEDS ?? 25);
const check = (...given) =>
  fc.assert(fc.property(...given), { seed: 21, numRuns, endOnFailure: true });
const range = (count, from) => Array.from({ length: count }, (_, index) => from + index);

/** Forwards wear 11 up and the defence 41 up. Those beyond the slots, or left out of them, are spares. */
function setupOf({ forwards, defence, spareCount, ...settings }) {
  const [F, D] = [range(forwards, 11), range(defence, 41)];
  const [inF, inD] = [F.slice(0, Math.min(12, forwards - spareCount)), D.slice(0, 6)];
  const positionOf = (index) => ['LW', 'C', 'RW'][index % 3];
  return {
    ...settings,
    periodsSec: [5400],
    lines: linesOf(inF, inD),
    spares: [...F.slice(inF.length), ...D.slice(inD.length)],
    players: Object.fromEntries([
      [30, 'G'],
      ...F.map((jersey, index) => [jersey, positionOf(index)]),
      ...D.map((jersey) => [jersey, 'D']),
    ]),
    groups: settings.rotation === 'pool' ? [[...F, ...D]] : [F, D],
  };
}

const benchOf = (rotation) =>
  fc
    .record({
      forwards: fc.integer({ min: 3, max: 13 }),
      defence: fc.integer({ min: 1, max: 7 }),
      spareCount: fc.constantFrom(0, 0, 0, 1),
      skaters: fc.constantFrom(5, 5, 4, 3),
      rotation: fc.constant(rotation),
    })
    .map(setupOf);
const seconds = fc.integer({ min: 25, max: 105 });
const mishap = fc.constantFrom(...Array(12).fill(''), 'hurt', 'back', 'back', 'minor', 'goal');
const turnsOf = (event) =>
  fc.array(fc.record({ seconds, event, who: fc.nat() }), { minLength: 40, maxLength: 40 });

/** Plays a game of Next alone, and calls `look` around each change. */
function playOut(setup, turns, look) {
  const all = setup.groups.flat();
  const coach = new Coach(setup).play(`sit ${all.at(-1)}, start`);
  for (const { seconds, event, who } of turns) {
    const jersey = all[who % all.length];
    const isFree = canSkate(coach.bench, idOfJersey(jersey));
    if (event === 'minor' && isFree) coach.play(`penalty ${jersey} minor`);
    else if (event === 'hurt' && isFree) coach.play(`hurt ${jersey}`);
    else if (event === 'goal') coach.play('goal');
    else if (event === 'back')
      coach.play(`back ${jerseys(Object.keys(coach.bench.sitting))[0] ?? 30}`);
    const called = { names: coach.next(), penalties: coach.bench.penalties.length };
    const { bench } = coach.play(`wait ${seconds}`);
    const free = all.filter((each) => canSkate(bench, idOfJersey(each)));
    const wasSent = coach.on().filter((each) => !bench.fillIns.includes(idOfJersey(each)));
    const [strength, shown] = [strengthOf(bench), coach.next()];
    const isAsCalled = called.penalties === bench.penalties.length;
    look({
      free,
      wasSent,
      strength,
      shown,
      called: isAsCalled && called.names,
      on: coach.play('roll').on(),
    });
  }
  return coach;
}

describe.each(['position', 'even', 'pool'])('Next, with the rotation "%s"', (rotation) => {
  test('sends the right number, nobody twice running while another waits, and whom it showed all along', () => {
    check(benchOf(rotation), turnsOf(mishap), (setup, turns) => {
      playOut(setup, turns, ({ free, wasSent, strength, shown, called, on }) => {
        expect(on).toHaveLength(Math.min(strength, free.length));
        expect(on.filter((jersey) => !free.includes(jersey))).toEqual([]);
        expect([shown, called || shown]).toEqual([on, on]);
        for (const group of setup.groups) {
          const twice = group.filter((jersey) => on.includes(jersey) && wasSent.includes(jersey));
          const waits = group.filter((j) => free.includes(j) && ![...on, ...wasSent].includes(j));
          expect(twice.length > 0 ? waits : []).toEqual([]);
        }
      });
    });
  });

  test('lets nobody wait more than two rounds', () => {
    check(benchOf(rotation), turnsOf(mishap), (setup, turns) => {
      const waits = {};
      playOut(setup, turns, ({ free, on }) => {
        for (const group of setup.groups) {
          const count = (list) => group.filter((jersey) => list.includes(jersey)).length;
          const round = Math.ceil(count(free) / count(on));
          for (const jersey of group) {
            const { changes = 0, longest = 0 } = waits[jersey] ?? {};
            const isWaiting = free.includes(jersey) && !on.includes(jersey);
            waits[jersey] = isWaiting
              ? { changes: changes + 1, longest: Math.max(longest, round) }
              : {};
            if (isWaiting) expect(changes + 1).toBeLessThanOrEqual(2 * waits[jersey].longest);
          }
        }
      });
    });
  });
});

test.each(['even', 'pool'])('"%s" keeps the gap in a group to about a shift', (rotation) => {
  const gaps = [];
  check(benchOf(rotation), turnsOf(fc.constant('')), (setup, turns) => {
    const coach = new Coach(setup).play('start');
    for (const turn of turns) coach.play(`wait ${turn.seconds}, roll`);
    for (const group of setup.groups) {
      // Exactly two lines can only alternate.
      if (group.length === 2 * coach.on().filter((jersey) => group.includes(jersey)).length)
        continue;
      gaps.push(gapOf(coach.seconds(...group)));
      expect(gaps.at(-1)).toBeLessThanOrEqual(2 * 105);
    }
  });
  expect(sum(gaps) / gaps.length).toBeLessThanOrEqual(90);
});

describe.each(['position', 'even'])('linemates, with the rotation "%s"', (rotation) => {
  const whole = fc
    .record({ forwards: fc.constantFrom(9, 12), skaters: fc.constantFrom(5, 4, 3) })
    .map((given) => setupOf({ ...given, defence: 6, spareCount: 0, rotation }));
  const lineOf = (jersey) => Math.floor((jersey - 11) / 3);

  test('always go together from three or four whole lines', () => {
    check(whole, turnsOf(fc.constant('')), (setup, turns) => {
      const coach = new Coach(setup).play('start');
      for (const turn of turns) {
        coach.play(`wait ${turn.seconds}, roll`);
        expect(new Set(coach.on('F').map(lineOf)).size).toBe(1);
        expect(new Set(coach.on('D').map((jersey) => Math.floor((jersey - 41) / 2))).size).toBe(1);
      }
    });
  });

  test('stay together when one forward of another line is hurt', () => {
    check(
      whole,
      fc.integer({ min: 11, max: 19 }),
      turnsOf(fc.constant('')),
      (setup, hurt, turns) => {
        const coach = new Coach({ ...setup, skaters: 5 }).play(`start, wait 30, hurt ${hurt}`);
        for (const turn of turns) {
          const on = coach.play(`wait ${turn.seconds}, roll`).on('F');
          const ofBroken = on.filter((jersey) => lineOf(jersey) === lineOf(hurt));
          expect(ofBroken.length === 2 || new Set(on.map(lineOf)).size === 1).toBe(true);
        }
      },
    );
  });
});
