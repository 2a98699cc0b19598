import fc from 'fast-check';
import {
  keepingAbsent,
  lineupForGame,
  lineupPatch,
  linesOf,
  makeLines,
  mergeSpots,
  mustBeFreeTonight,
  placePlayer,
  playerName,
  shortName,
  SLOT_KEYS,
  slotCallUp,
  SPARE_KEYS,
  splitCallUpName,
  withoutAbsent,
} from '../src';
import { playerWith, roster, slots, uuid } from './sample';

const [GAME, OTHER_GAME, LINES] = [uuid(700), uuid(701), uuid(800)];
const callUp = playerWith(44, { callUp: true });

function lineupWith({ players = [], spots = {}, game = {}, madeForGameId = null }) {
  const config = { id: LINES, madeForGameId, ...linesOf({ ...slots, ...spots }) };
  return lineupForGame(
    { players: [...roster, ...players], lineConfigs: [config] },
    {
      id: GAME,
      seasonId: uuid(900),
      lineConfigId: LINES,
      absentIds: [],
      callUps: {},
      playedLines: null,
      ...game,
    },
  );
}

test('every skater of the game has a slot or is a spare, and the absent keep theirs', () => {
  const players = [
    playerWith(21),
    playerWith(22),
    playerWith(23, { archived: true }),
    playerWith(24, { position: 'G' }),
    playerWith(25, { seasonId: uuid(901) }),
    callUp,
  ];
  const absentIds = [slots.F1C, uuid(21)];
  const lineup = lineupWith({ players, spots: { S1: uuid(22) }, game: { absentIds } });
  expect(lineup).toMatchObject({ slots, spares: [uuid(22), uuid(21)], absentIds });
  expect(Object.keys(lineup.players).slice(20)).toEqual([21, 22, 24].map(uuid));
});

describe('a call-up', () => {
  const players = [callUp];
  const calledUp = (as, absentIds = []) => ({ callUps: { [callUp.id]: as }, absentIds });

  test('does not come along with another game’s lines', () => {
    const spots = { F1C: callUp.id };
    expect(lineupWith({ players, spots, madeForGameId: OTHER_GAME }).slots.F1C).toBeNull();
    expect(lineupWith({ players, spots, madeForGameId: GAME }).slots.F1C).toBe(callUp.id);
  });

  test('takes the slot of the absent player whose number they wear', () => {
    const lineup = lineupWith({ players, game: calledUp({ jersey: 5 }, [slots.F1C, slots.F2C]) });
    expect(lineup.players[callUp.id].jersey).toBe(5);
    expect(slotCallUp(lineup, callUp.id)).toEqual({ F2C: callUp.id });
    expect(() => mustBeFreeTonight(lineup, 2)).not.toThrow();
    expect(() => mustBeFreeTonight(lineup, 5)).toThrow('Number 5 is already taken');
  });

  test('gives a number back to its owner who comes after all', () => {
    expect(lineupWith({ players, game: calledUp({ jersey: 5 }) }).players[callUp.id].jersey).toBe(
      44,
    );
  });

  test('fills a hole, but starts no line alone', () => {
    const slotWith = (spots) =>
      slotCallUp(lineupWith({ players, spots, game: calledUp({}) }), callUp.id);
    expect(slotWith({ F3RW: null })).toEqual({ F3RW: callUp.id });
    expect(slotWith({ F4LW: null, F4C: null, F4RW: null })).toEqual({});
  });

  test('of one name goes by it', () => {
    const bo = playerWith(44, splitCallUpName('Bo'));
    expect(playerName(bo)).toBe('Bo');
    expect(shortName(bo, [bo, playerWith(1, { lastName: 'Bo' })])).toBe('Bo');
  });
});

test('whoever moves into an absent player’s slot leaves theirs for that player', () => {
  const absentIds = [slots.F1C];
  const move = placePlayer(withoutAbsent(slots, absentIds), slots.F2C, 'F1C');
  expect(keepingAbsent(slots, absentIds, move)).toEqual({ F1C: slots.F2C, F2C: slots.F1C });
});

test.each([
  [11, 7, { F: 11, D: 6 }],
  [13, 5, { F: 12, D: 5 }],
  [16, 1, { F: 12, D: 4 }],
  [10, 0, { F: 6, D: 4 }],
])('lines made from %i forwards and %i defence fill %o', (forwards, defence, expected) => {
  const skaters = Array.from({ length: forwards + defence }, (_, index) =>
    playerWith(index + 1, { position: index < forwards ? 'C' : 'D' }),
  );
  const filled = Object.keys(makeLines(skaters));
  const countOf = (group) => filled.filter((slot) => slot.startsWith(group)).length;
  expect({ F: countOf('F'), D: countOf('D') }).toEqual(expected);
});

describe('a merge', () => {
  const merge = (held, seen, patch) => mergeSpots(held, patch, lineupPatch(seen, patch).was);

  test('makes a spare of the player for whom no slot is left', () => {
    const merged = merge({ ...slots, F4C: uuid(21) }, { ...slots, F4C: null }, { F4C: uuid(22) });
    expect(merged).toEqual({ ...slots, F4C: uuid(22), S1: uuid(21) });
  });

  test('keeps both of two new spares', () => {
    expect(merge({ S1: uuid(21) }, {}, { S1: uuid(22) })).toEqual({ S1: uuid(22), S2: uuid(21) });
  });

  test('drops nobody whom the patch did not take off, however full the lines', () => {
    const spots = [...SLOT_KEYS, ...SPARE_KEYS.slice(0, 3)];
    const ids = Array.from({ length: 26 }, (_, index) => uuid(index + 1));
    const anyLines = fc
      .tuple(
        fc.shuffledSubarray(ids, { minLength: 18, maxLength: 23 }),
        fc.shuffledSubarray(spots, { minLength: 23 }),
      )
      .map(([placed, order]) => Object.fromEntries(placed.map((id, index) => [order[index], id])));
    const placedIn = (lines) => Object.values(lines).filter(Boolean);
    fc.assert(
      fc.property(
        anyLines,
        anyLines,
        fc.constantFrom(...ids),
        fc.option(fc.constantFrom(...spots)),
        (seen, held, id, target) => {
          const patch = placePlayer(seen, id, target);
          const takenOff = placedIn(seen).filter(
            (other) => !placedIn(mergeSpots(seen, patch)).includes(other),
          );
          const merged = merge(held, seen, patch);
          const placed = placedIn(merged);
          expect(new Set(placed).size).toBe(placed.length);
          for (const other of placedIn(held))
            expect(placed.includes(other)).toBe(!takenOff.includes(other));
          expect(linesOf(merge(merged, seen, patch))).toEqual(linesOf(merged));
        },
      ),
      { seed: 20260103, numRuns: 1000 },
    );
  });
});
