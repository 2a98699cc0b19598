// Makes the format 3 device store. Once format 3 is released it must never be made again.
// usage: npx tsx packages/api-client/test/makeFormat3.ts
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { fitTo, shiftEdit, SPARE_KEYS } from '@hlm/shared';
import { seedSampleTeam } from '../../../apps/api/src/demo/sampleTeam';
import { clientOf } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import { PLAYER } from '../../../apps/api/test/support/team';
import { benchOf } from './support/bench';
import { openDevice } from './support/device';

async function main() {
  const server = await startStandIn();
  const sample = await seedSampleTeam(server.url);
  const { coach, teamId, seasonId, slots, todayGameId: gameId } = sample;
  const [spare, callUp] = [randomUUID(), randomUUID()];
  const api = clientOf(server.url, coach.token);
  await api.post('/players', { ...PLAYER, id: spare, seasonId, jersey: 75 });
  await api.post('/players', { ...PLAYER, id: callUp, seasonId, jersey: 76, callUp: true });

  let now = Date.now();
  const device = await openDevice(server.url, coach, { deviceId: 'tablet', wallClock: () => now });
  const { syncClient } = device;
  await syncClient.refresh();
  await syncClient.loadLog(teamId, sample.finishedGameId);
  await server.close();

  const spareSpots = { [SPARE_KEYS[0]]: spare };
  syncClient.edit(teamId, {
    type: 'updateLineConfig',
    id: sample.lineConfigId,
    body: { spareSpots },
  });
  syncClient.edit(teamId, {
    type: 'updateGame',
    id: gameId,
    body: { callUps: { [callUp]: { jersey: 77 } } },
  });

  // Each of two lines plays a minute, and the first centre's shift is then cut by five seconds.
  const bench = benchOf(device, teamId, gameId);
  bench.open();
  bench.enter({ type: 'start' });
  now += 60_000;
  bench.line('F2');
  now += 60_000;
  const lengthMs = bench.game().format.periodsSec[0] * 1000;
  bench.enter(fitTo(bench.replay()!, lengthMs - 120_000, syncClient.now()));
  bench.enter({ type: 'end' });
  const shift = bench.played().shifts.find(({ playerId }) => playerId === slots.F1C)!;
  const cut = { period: 1, startClockMs: lengthMs, endClockMs: shift.endClockMs + 5000 };
  bench.enter(shiftEdit(bench.played(), shift.playerId, shift, cut));

  await syncClient.close();
  const text = JSON.stringify(Object.fromEntries(device.items));
  writeFileSync(`${__dirname}/fixtures/device-format-3.json`, `${text}\n`);
}

void main();
