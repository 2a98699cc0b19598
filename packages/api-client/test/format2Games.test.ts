import { readFileSync } from 'node:fs';
import { gameFromLog, recordingsOf, replayAlone } from '@hlm/shared';
import { byNumber, STORED_GAMES } from '../../../apps/api/test/support/storedGames';
import { Unreachable } from '../src';
import { benchOf } from './support/bench';
import { openDevice, type Device } from './support/device';

const { games, lines, running } = STORED_GAMES;
const stored = JSON.parse(readFileSync(`${__dirname}/fixtures/device-format-2-games.json`, 'utf8'));

let device: Device;
beforeEach(async () => {
  const items = new Map<string, string>(Object.entries(stored));
  const id = [...items.keys()][0].split('/')[2];
  device = await openDevice(
    'http://localhost',
    { token: 'token', user: { id, displayName: 'Sam Rivera' } },
    {
      items,
      deviceId: 'tablet',
      wallClock: () => Date.parse(running.endedAt),
      beforeRequest() {
        throw new Unreachable();
      },
    },
  );
  expect(device.state().unreadable).toEqual([]);
});
afterEach(() => device.kill());

async function openGame(opponent: string) {
  const [data] = Object.values(device.state().teams);
  const { id } = data.games.find((game) => game.opponent === opponent)!;
  await device.syncClient.loadLog(data.team.id, id);
  const bench = benchOf(device, data.team.id, id);
  const written = byNumber(data.players);
  function fromLog() {
    const { status, totals } = gameFromLog({ ...bench.game(), totals: null }, bench.log());
    return { status, totals: written.totals(totals) };
  }
  return { data, bench, written, fromLog };
}

test.each(Object.entries(games))(
  'a format 2 device’s log gives the same totals: %s',
  async (opponent, { status, totals }) => {
    const { bench, written, fromLog } = await openGame(opponent);
    expect(fromLog()).toEqual({ status, totals });
    expect(written.totals(bench.game().totals)).toEqual(totals);
  },
);

test('its unsent games are still to be sent', async () => {
  for (const opponent of ['Never paused', 'Clock matched', 'Mends', 'Corrections', 'Running'])
    expect(device.statusOf((await openGame(opponent)).bench.game().id).state).toBe('onDevice');
});

test('its running game has run on, and can be ended', async () => {
  const { bench, fromLog } = await openGame('Running');
  bench.enter({ type: 'end' });
  expect(fromLog()).toEqual({ status: 'final', totals: running.totals });
});

test.each(Object.entries(lines))(
  'a game that it made ready keeps its lines: %s',
  async (opponent, numbers) => {
    const { data, bench, written } = await openGame(opponent);
    const prepared = recordingsOf(bench.log()).at(-1);
    const { slots } =
      (prepared && replayAlone(bench.log(), prepared.sessionId)?.bench.lineup) ??
      data.lineConfigs.find(({ id }) => id === bench.game().lineConfigId)!;
    const filled = Object.entries(slots).flatMap(([slot, playerId]) =>
      playerId ? [[slot, written.numberOf(playerId)]] : [],
    );
    expect(Object.fromEntries(filled)).toEqual(numbers);
  },
);
