import { mergePlayers } from '../src';
import { playerWith } from './sample';

const [kept, merged, other] = [1, 2, 3].map((serial) => playerWith(serial));
const STAMP = { userId: 'coach', now: '2026-02-01T00:00:00.000Z' };

const merge = (data) =>
  mergePlayers(
    { players: [kept, merged, other], lineConfigs: [], games: [], ...data },
    merged.id,
    kept.id,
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
      totals: [row(kept, 'F', 60), row(merged, 'F', 120), row(merged, 'G', 600)],
    },
    { id: 'came', absentIds: [], totals: [row(kept, 'F', 0, 'absent'), row(merged, 'D', 300)] },
    { id: 'missed', absentIds: [merged.id, other.id, kept.id], totals: null },
    { id: 'untouched', absentIds: [other.id], totals: [row(other, 'F', 60)] },
  ];
  expect(merge({ games }).games).toEqual([
    { id: 'halves', absentIds: [], totals: [row(kept, 'F', 180), row(kept, 'G', 600)] },
    { id: 'came', absentIds: [], totals: [row(kept, 'D', 300)] },
    { id: 'missed', absentIds: [kept.id, other.id], totals: null },
  ]);
});
