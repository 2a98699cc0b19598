import fc from 'fast-check';
import {
  candidatesFor,
  changedSpots,
  changeOfPatch,
  EMPTY_SLOTS,
  fillEmptySlots,
  freeLinesName,
  isOffPosition,
  LINE_KEYS,
  lineConfigFields,
  linesLeftBy,
  linesText,
  lineupPatch,
  mergeSpots,
  offPositionSlots,
  placeEveryone,
  placePlayer,
  reverseChange,
  SLOT_KEYS,
  slotMark,
  slotTitle,
  spotsOf,
  tradeLines,
  unassignedPlayers,
  usualLines,
  withDistinctNames,
} from '../src';
import { playerWith, roster, slots, uuid } from './sample';

fc.configureGlobal({ seed: 20260101, numRuns: 300 });

const spare = playerWith(21);
const squad = [...roster, spare];
const emptied = (...keys) => ({ ...slots, ...Object.fromEntries(keys.map((key) => [key, null])) });

describe('a drop changes only the slots it must', () => {
  test.each([
    ['drawer to empty slot', emptied('F1C'), spare.id, 'F1C', { F1C: spare.id }],
    ['slot to empty slot', emptied('F2C'), slots.F1C, 'F2C', { F1C: null, F2C: slots.F1C }],
    ['slot to occupied slot', slots, slots.F1C, 'F2C', { F1C: slots.F2C, F2C: slots.F1C }],
    ['drawer to occupied slot', slots, spare.id, 'F1C', { F1C: spare.id }],
    ['slot to drawer', slots, slots.F1C, null, { F1C: null }],
    ['slot to itself', slots, slots.F1C, 'F1C', {}],
    ['drawer to drawer', slots, spare.id, null, {}],
  ] as const)('%s', (_, from, playerId, target, patch) => {
    expect(placePlayer(from, playerId!, target)).toEqual(patch);
  });

  test('pairs trade places side for side, and a line never trades with a pair', () => {
    expect(tradeLines(emptied('D1R', 'D3R'), 'D1', 'D3')).toEqual({
      D1L: slots.D3L,
      D3L: slots.D1L,
    });
    expect(tradeLines(slots, 'F1', 'D1')).toEqual({});
  });
});

describe('filling empty slots', () => {
  const defender = (serial, shoots) => playerWith(serial, { position: 'D', shoots });

  test('puts defence on the side they shoot, then unknown sides, then the off side', () => {
    const defence = [defender(1, 'R'), defender(2, 'R'), defender(3, 'R'), defender(4, 'R')];
    expect(fillEmptySlots(EMPTY_SLOTS, [...defence, defender(5, null), defender(6, 'L')])).toEqual({
      ...{ D1R: uuid(1), D2R: uuid(2), D3R: uuid(3) },
      ...{ D1L: uuid(6), D2L: uuid(5), D3L: uuid(4) },
    });
  });

  test('leaves a slot empty rather than use an archived player or one of another position', () => {
    const waiting = [playerWith(30, { position: 'G', archived: true }), spare];
    expect(fillEmptySlots(emptied('G2', 'F4LW'), waiting)).toEqual({});
  });
});

test('an empty slot lists its own position first, and the unassigned before the placed', () => {
  const { ofPosition, others } = candidatesFor('F4C', emptied('F4C', 'G2'), squad);
  expect(ofPosition.map(({ jersey }) => jersey)).toEqual([11, 21, 2, 5, 8]);
  expect(others.map(({ jersey }) => jersey).slice(0, 3)).toEqual([20, 1, 3]);
});

describe('undo', () => {
  const undoAfter = (mine, theirs, { from = slots, players = squad } = {}) =>
    reverseChange(mergeSpots(mergeSpots(from, mine), theirs), changeOfPatch(from, mine), players);
  const swap = placePlayer(slots, slots.F1C!, 'F2C');

  test('leaves a colleague’s edit elsewhere alone', () => {
    expect(undoAfter(swap, { G2: null })).toEqual({ F1C: slots.F1C, F2C: slots.F2C });
  });

  test('keeps a whole swap once a colleague has changed half of it', () => {
    expect(undoAfter(swap, { F1C: spare.id })).toEqual({});
  });

  test('does not pull a player out of the slot a colleague gave them', () => {
    expect(undoAfter({ F1C: null }, { F4C: slots.F1C })).toEqual({});
  });

  test('does not bring back an archived player', () => {
    const players = squad.map((player) => ({ ...player, archived: player.id === slots.F1C }));
    expect(undoAfter({ F1C: spare.id }, {}, { players })).toEqual({});
  });

  test('takes back the part of a fill that still stands', () => {
    const from = emptied('F4C', 'G2');
    expect(undoAfter(fillEmptySlots(from, roster), { F4C: spare.id }, { from })).toEqual({
      G2: null,
    });
  });
});

describe('over random edits', () => {
  const line = fc.constantFrom(...LINE_KEYS);
  const edit = fc.oneof(
    {
      weight: 6,
      arbitrary: fc.tuple(fc.constantFrom(...squad), fc.option(fc.constantFrom(...SLOT_KEYS))).map(
        ([{ id }, target]) =>
          (at) =>
            placePlayer(at, id, target),
      ),
    },
    fc.tuple(line, line).map(
      ([one, other]) =>
        (at) =>
          tradeLines(at, one, other),
    ),
    fc.constant((at) => fillEmptySlots(at, squad)),
  );
  const apply = (at, made) => mergeSpots(at, made(at));
  const anySlots = fc.array(edit, { maxLength: 30 }).map((edits) => edits.reduce(apply, slots));
  const placed = (at) => Object.values(at).filter(Boolean);

  test('each player is in one slot or in the drawer, and undo restores the lines', () => {
    fc.assert(
      fc.property(anySlots, edit, (before, made) => {
        const after = apply(before, made);
        const everyone = [...placed(after), ...unassignedPlayers(after, squad).map(({ id }) => id)];
        expect(everyone.sort()).toEqual(squad.map(({ id }) => id));
        expect(Object.keys(made(before)).sort()).toEqual(changedSpots(before, after).sort());
        const undone = reverseChange(after, changeOfPatch(before, made(before)), squad);
        expect(mergeSpots(after, undone)).toEqual(before);
      }),
    );
  });

  test('undo never alters a slot that a colleague changed', () => {
    fc.assert(
      fc.property(anySlots, edit, edit, (before, mine, theirs) => {
        const afterMine = apply(before, mine);
        const afterTheirs = apply(afterMine, theirs);
        const undo = reverseChange(afterTheirs, changeOfPatch(before, mine(before)), squad);
        const undone = mergeSpots(afterTheirs, undo);
        for (const slot of changedSpots(afterMine, afterTheirs))
          expect(undone[slot]).toBe(afterTheirs[slot]);
        expect(new Set(placed(undone)).size).toBe(placed(undone).length);
      }),
    );
  });

  test('a fill moves nobody, places nobody off position, and leaves nothing to fill', () => {
    fc.assert(
      fc.property(anySlots, (before) => {
        const patch = fillEmptySlots(before, squad);
        for (const slot of changedSpots(before, mergeSpots(before, patch))) {
          expect(before[slot]).toBeNull();
          expect(
            isOffPosition(
              squad.find(({ id }) => id === patch[slot])!,
              slot,
            ),
          ).toBe(false);
        }
        expect(fillEmptySlots(mergeSpots(before, patch), squad)).toEqual({});
      }),
    );
  });
});

test('slots are named as coaches say them', () => {
  const keys = ['F2C', 'D1L', 'G2'] as const;
  expect(keys.map(slotTitle)).toEqual(['Line 2 centre', 'Pair 1 left defence', 'Backup goalie']);
  expect(keys.map(slotMark)).toEqual(['C', 'LD', 'Backup']);
});

test('a copy’s name is free, and fits even when the original is as long as names get', () => {
  expect(freeLinesName('Home', ' copy', ['Home copy'])).toBe('Home copy (2)');
  const name = freeLinesName('🏒'.repeat(30), ' copy', []);
  expect(lineConfigFields.shape.name.parse(name)).toBe(`${'🏒'.repeat(27)} copy`);
});

describe('units', () => {
  const [ana, leo, max] = [uuid(1), uuid(2), uuid(3)];
  const units = { PP1F1: ana, PP1F2: leo, PP2F1: max, PP2F2: ana };

  test.each([
    ['from the drawer, into a second unit', leo, 'PP2F3', undefined, { PP2F3: leo }],
    ['from the drawer, within their unit', leo, 'PP1F1', undefined, { PP1F1: leo, PP1F2: ana }],
    ['across units', leo, 'PP2F1', 'PP1F2', { PP1F2: max, PP2F1: leo }],
    ['across units, onto one who is in both', leo, 'PP2F2', 'PP1F2', { PP1F2: null, PP2F2: leo }],
    ['out of one unit only', ana, null, 'PP2F2', { PP2F2: null }],
  ] as const)('a drop %s', (_, playerId, target, from, patch) => {
    expect(placePlayer({ ...slots, ...units }, playerId, target, from)).toEqual(patch);
  });

  test('Undo ignores a returning player’s other units', () => {
    const change = changeOfPatch(units, { PP2F2: null });
    expect(reverseChange({ ...units, PP2F2: null }, change, squad)).toEqual({ PP2F2: ana });
  });
});

describe('a team with no fixed positions', () => {
  const squadOf = (positions) =>
    positions.split(' ').map((position, index) => playerWith(index + 1, { position }));
  const filled = (patch) => SLOT_KEYS.filter((slot) => patch[slot]).join(' ');

  test('is placed as whole fives, and nobody is marked', () => {
    const team = squadOf('C C C C C C C C C C G');
    const patch = placeEveryone(EMPTY_SLOTS, team);
    expect(filled(patch)).toBe('F1LW F1C F1RW F2LW F2C F2RW D1L D1R D2L D2R G1');
    expect(offPositionSlots(patch, team)).toEqual([]);
  });

  test('keeps its defence on defence, and marks only a move between groups', () => {
    const team = squadOf('C C C C C C C C D D D');
    const patch = placeEveryone(EMPTY_SLOTS, team);
    expect(filled(patch)).toBe('F1LW F1C F1RW F2LW F2C F2RW F3LW F3C D1L D1R D2L');
    const swapped = { ...patch, ...placePlayer(patch, patch.F1LW!, 'D1L') };
    expect(offPositionSlots(swapped, team)).toEqual(['F1LW', 'D1L']);
  });

  test('a team with positions still has a single winger marked', () => {
    const swapped = { ...slots, ...placePlayer(slots, slots.F1LW!, 'F1RW') };
    expect(offPositionSlots(swapped, roster)).toEqual(['F1LW', 'F1RW']);
  });
});

describe('in words', () => {
  const team = ['Novak', 'Roy', 'Lund'].map((lastName, index) =>
    playerWith(index + 1, { lastName }),
  );
  const lines = { slots: { F2LW: uuid(1), F2C: uuid(2), G1: uuid(3) }, units: { '3AD1': uuid(2) } };

  test('shared text leaves out empty lines, and shows holes', () => {
    expect(linesText('Home', spotsOf(lines), team).split('\n\n')).toEqual([
      'Home',
      'FORWARDS\nLine 2: #1 Novak – #2 Roy – (RW open)',
      'GOALIES\nStarter: #3 Lund',
      'THREE-ON-THREE\n3A: (F open) – (F open) – #2 Roy',
    ]);
  });

  test('archiving can say what a player leaves', () => {
    const configs = ['A', 'B', 'C'].map((name) => ({ ...lines, name }));
    expect(linesLeftBy(configs, uuid(2))).toBe(
      '“A” (Line 2 centre, 3A), “B” (Line 2 centre, 3A) and 1 more',
    );
    expect(linesLeftBy(configs, uuid(9))).toBeUndefined();
  });

  test('configurations of one name are numbered', () => {
    const named = ['Home', 'home', 'Home (2)'].map((name) => ({ name }));
    expect(withDistinctNames(named).map(({ name }) => name)).toEqual([
      'Home',
      'home (3)',
      'Home (2)',
    ]);
  });
});

test('a new game never starts with another game’s own lines', () => {
  const games = [{ opponent: 'Hawks', homeAway: 'home' }];
  const general = { name: 'Game lines', kind: 'game', madeForGameId: null };
  const own = { ...general, name: 'Renamed', madeForGameId: uuid(1) };
  const ownOfFormat1 = { ...general, name: 'vs Hawks, Jan 6, 2027' };
  expect(usualLines([own], games)).toBeUndefined();
  expect(usualLines([ownOfFormat1], games)).toBeUndefined();
  expect(usualLines([own, general, ownOfFormat1], games)).toBe(general);
});

test('whatever its writer saw, a patch drops nobody whom it did not take off while there is room', () => {
  const forwards = SLOT_KEYS.slice(0, 12);
  const ids = forwards.slice(0, 10).map((slot) => slots[slot]!);
  const anyLines = fc
    .tuple(fc.shuffledSubarray(ids), fc.shuffledSubarray(forwards, { minLength: 12 }))
    .map(([placed, order]) => Object.fromEntries(placed.map((id, index) => [order[index], id])));
  const placedIn = (spots) => Object.values(spots).filter(Boolean);
  fc.assert(
    fc.property(
      anyLines,
      anyLines,
      fc.constantFrom(...ids),
      fc.option(fc.constantFrom(...forwards)),
      (seen, held, id, target) => {
        const patch = placePlayer(seen, id, target);
        const { was } = lineupPatch(seen, patch);
        const takenOff = placedIn(was).filter((other) => !placedIn(patch).includes(other));
        const merged = mergeSpots(held, patch, was);
        const placed = placedIn(merged);
        expect(new Set(placed).size).toBe(placed.length);
        for (const other of placedIn(held))
          expect(placed.includes(other)).toBe(!takenOff.includes(other));
        // A device lays a waiting write over a copy that may already hold it.
        expect(mergeSpots(merged, patch, was)).toEqual(merged);
      },
    ),
    { numRuns: 2000 },
  );
});
