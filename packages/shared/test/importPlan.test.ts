import { applyChanges, deletePlayer, importPlayers, NO_STATS, updatePlayer } from '../src';
import { playerWith, uuid } from './sample';

const [A, B, C] = [uuid(901), uuid(902), uuid(903)];
const stamp = { userId: uuid(999), now: '2026-09-01T00:00:00.000Z' };
const teamOf = (...players) =>
  ({ seasons: [{ id: A }, { id: B }, { id: C }], players, lineConfigs: [] }) as never;
const ana = playerWith(1, {
  seasonId: A,
  firstName: 'Ana',
  jersey: 0,
  position: 'G',
  shoots: 'L',
  notes: 'Allergic to nuts',
  stats: { GP: 30, G: 1, A: 2, PIM: 4, plusMinus: -3 },
});
const ben = playerWith(2, { seasonId: A, jersey: 12 });

/** `picks` are `[new serial, source serial, number]`. */
const changesOf = (data, seasonId, ...picks) =>
  importPlayers(
    { ...data, games: [] },
    seasonId,
    {
      players: picks.map(([id, from, jersey]) => ({
        id: uuid(id),
        sourcePlayerId: uuid(from),
        jersey,
      })),
    },
    stamp,
  );
const after = (data, seasonId, ...picks) => applyChanges(data, changesOf(data, seasonId, ...picks));

test('a copy has the name, number, position and side, and no stats or notes', () => {
  const { players } = after(teamOf({ ...ana, archived: true }), B, [11, 1]);
  expect(players).toEqual([
    { ...ana, archived: true },
    {
      ...ana,
      id: uuid(11),
      seasonId: B,
      sourcePlayerId: ana.id,
      notes: null,
      stats: NO_STATS,
      updatedAt: stamp.now,
    },
  ]);
});

test('a repeat, and a player picked twice, make one copy', () => {
  expect(changesOf(teamOf(ana), B, [11, 1], [12, 1]).skipped).toEqual({ [uuid(12)]: uuid(11) });
  expect(changesOf(after(teamOf(ana), B, [11, 1]), B, [11, 1])).toEqual({
    changed: { players: [], lineConfigs: [], games: [] },
    skipped: { [uuid(11)]: uuid(11) },
  });
});

describe('after A went into B and into C', () => {
  const data = after(after(teamOf(ana), B, [11, 1]), C, [21, 1]);
  const edited = (serial, patch) =>
    applyChanges(data, updatePlayer(data, uuid(serial), patch, stamp));
  const without = (serial) => applyChanges(data, deletePlayer(data, uuid(serial), stamp));

  test.each([
    ['nothing has changed', data],
    ['the player was renamed and renumbered in B', edited(11, { lastName: 'Roy', jersey: 5 })],
    ['the player was renamed and renumbered in C', edited(21, { lastName: 'Roy', jersey: 5 })],
    ['the player was archived in C', edited(21, { archived: true })],
    ['the player was deleted from A', without(1)],
  ])('importing B into C doubles nobody when %s', (_, team) => {
    expect(changesOf(team, C, [22, 11])).toMatchObject({
      changed: { players: [expect.objectContaining({ id: uuid(21), formerIds: [uuid(22)] })] },
      skipped: { [uuid(22)]: uuid(21) },
    });
  });

  test('importing C back into A doubles nobody', () => {
    expect(changesOf(data, A, [31, 21]).skipped).toEqual({ [uuid(31)]: ana.id });
  });

  test('a copy that was deleted can be imported again', () => {
    expect(changesOf(without(21), C, [22, 11]).changed!.players).toMatchObject([
      { id: uuid(22), sourcePlayerId: uuid(11), lineageId: ana.id },
    ]);
  });
});

describe('numbers', () => {
  const holder = playerWith(3, { seasonId: B, jersey: 0 });

  test('a second 0 refuses the whole import', () => {
    expect(() => changesOf(teamOf(ana, ben, holder), B, [12, 2], [11, 1])).toThrow(
      'Number 0 is already taken',
    );
  });

  test('two picks cannot share a number', () => {
    expect(() => changesOf(teamOf(ana, ben), B, [11, 1, 12], [12, 2])).toThrow(
      'Number 12 is already taken',
    );
  });

  test('a pick can ask for 0, which an archived player does not hold', () => {
    const { changed } = changesOf(teamOf(ben, { ...holder, archived: true }), B, [12, 2, 0]);
    expect(changed!.players).toMatchObject([{ jersey: 0 }]);
  });
});

test('a source that the team does not have refuses the whole import', () => {
  expect(() => changesOf(teamOf(ana), B, [11, 1], [12, 77])).toThrow(
    'not on a team that you can edit',
  );
});
