import { mergePlayers, openClashes, playerPatch, updatePlayer } from '../src';
import { playerWith } from './sample';

const [kept, merged, other] = [1, 2, 3].map((serial) => playerWith(serial));
const STAMP = { userId: 'coach', now: '2026-02-01T00:00:00.000Z' };

const merge = (data) =>
  mergePlayers(
    { players: [kept, merged, other], lineConfigs: [], games: [], ...data },
    merged.id,
    { intoId: kept.id },
    STAMP,
  ).changed!;

const row = ({ id }, group, iceSec, attendance?) => ({
  playerId: id,
  group,
  iceSec,
  shareSec: iceSec,
  shifts: iceSec / 60,
  ...(attendance && { attendance }),
});

test('a merge folds the stored totals and absences, with no log at hand', () => {
  const games = [
    {
      id: 'halves',
      absentIds: [],
      totals: [row(kept, 'F', 60, 'late'), row(merged, 'F', 120), row(merged, 'G', 600)],
    },
    { id: 'came', absentIds: [], totals: [row(kept, 'F', 0, 'absent'), row(merged, 'D', 300)] },
    { id: 'twice', absentIds: [], totals: [row(kept, 'F', 60), row(merged, 'F', 120)] },
    { id: 'missed', absentIds: [merged.id, other.id, kept.id], totals: null },
    { id: 'untouched', absentIds: [other.id], totals: [row(other, 'F', 60)] },
  ];
  const stored = games.map((game) => ({ ...game, playedLines: null }));
  expect(merge({ games: stored }).games).toMatchObject([
    { id: 'halves', absentIds: [], totals: [row(kept, 'F', 180), row(kept, 'G', 600)] },
    { id: 'came', absentIds: [], totals: [row(kept, 'D', 300)] },
    { id: 'twice', absentIds: [], totals: [{ ...row(kept, 'F', 180), shareSec: 120 }] },
    { id: 'missed', absentIds: [kept.id, other.id], totals: null },
  ]);
});

test('a merge reaches next season’s copy, and a third player’s open question', () => {
  const copy = playerWith(4, { seasonId: 'next', sourcePlayerId: merged.id, lineageId: merged.id });
  const { players } = merge({ players: [kept, merged, copy, { ...other, namesakeId: merged.id }] });
  expect(players).toMatchObject([
    { id: kept.id, formerIds: [merged.id] },
    { id: copy.id, sourcePlayerId: kept.id, lineageId: kept.lineageId },
    { id: other.id, namesakeId: kept.id },
  ]);
});

test('notes that were joined past the limit can be edited, but not made longer', () => {
  const players = [
    { ...kept, notes: 'a'.repeat(1500) },
    { ...merged, notes: 'b'.repeat(1500) },
  ];
  const [one] = merge({ players }).players!;
  const edit = (patch) =>
    updatePlayer({ players: [one], lineConfigs: [] }, one.id, playerPatch.parse(patch), STAMP)
      .changed!.players![0];
  expect(edit({ stats: { G: 1 } })).toMatchObject({ notes: one.notes, stats: { G: 1 } });
  expect(edit({ notes: 'c'.repeat(2900) }).notes).toHaveLength(2900);
  expect(() => edit({ notes: 'c'.repeat(3002) })).toThrow('Notes can have at most 3001 characters');
});

test('two cards never suggest the same number', () => {
  const waiting = (serial, wantedJersey) => playerWith(serial, { wantedJersey });
  const players = [
    playerWith(9),
    playerWith(11),
    waiting(99, 9),
    waiting(98, 9),
    waiting(97, 11),
    waiting(96, 30),
    waiting(95, 30),
  ];
  expect(openClashes(players)).toMatchObject(
    [10, 8, 12, 30, 31].map((suggestion) => ({ suggestion })),
  );
});
