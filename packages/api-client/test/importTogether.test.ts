import { randomUUID } from 'node:crypto';
import { choicesOfPicks, inSeason, picksToImport, previewImport } from '@hlm/shared';
import { seedSampleTeam } from '../../../apps/api/src/demo/sampleTeam';
import { clientOf } from '../../../apps/api/test/support/client';
import { startStandIn } from '../../../apps/api/test/support/standIn';
import type { SyncClient } from '../src';
import { openDevice } from './support/device';

let server, sample, api, seasons;
const workspaces: SyncClient[] = [];

beforeEach(async () => {
  server = await startStandIn();
  sample = await seedSampleTeam(server.url);
  api = clientOf(server.url, sample.coach.token);
  seasons = { fromId: sample.seasonId, intoId: randomUUID() };
  await api.post('/seasons', { id: seasons.intoId, teamId: sample.teamId, label: 'Next' });
});

afterEach(async () => {
  for (const syncClient of workspaces.splice(0)) await syncClient.close();
  await server.close();
});

async function deviceOf(account, items = new Map()) {
  const { syncClient, store } = await openDevice(server.url, account, { items });
  workspaces.push(syncClient);
  await syncClient.refresh();
  syncClient.watchTeam(sample.teamId);

  const players = () => store.getState().teams[sample.teamId].players;
  const roster = () => inSeason(players(), seasons.intoId);
  const edit = (write) => syncClient.edit(sample.teamId, write);
  const importOf = (picks) => ({
    type: 'importPlayers' as const,
    seasonId: seasons.intoId,
    body: { players: picks },
  });
  const wearing = (jersey) => roster().find((player) => player.jersey === jersey)!;
  return {
    syncClient,
    items,
    roster,
    wearing,
    edit,
    sync: () => syncClient.refresh(),
    refused: () => store.getState().refused,
    importNumbers(...jerseys) {
      const rows = previewImport(players(), seasons).filter(({ jersey }) =>
        jerseys.includes(jersey),
      );
      edit(importOf(picksToImport(rows, randomUUID)));
    },
    /** Reopens the refused import, and gives every clash its suggested number. */
    fixRefusedImport() {
      const [{ key, write }] = store.getState().refused;
      const picks = write.type === 'importPlayers' ? write.body.players : [];
      const choices = choicesOfPicks(inSeason(players(), seasons.fromId), picks);
      for (const { source, suggestion } of previewImport(players(), seasons, choices))
        choices[source.id].typedJersey = suggestion?.toString();
      const rows = previewImport(players(), seasons, choices);
      syncClient.retryRefused(key, importOf(picksToImport(rows, randomUUID, picks)));
    },
    /** Edits that name an imported player: a note, and lines of the given name. */
    workWith(jersey, name) {
      const { id } = wearing(jersey);
      edit({ type: 'updatePlayer', id, body: { notes: name } });
      const lines = { id: randomUUID(), seasonId: seasons.intoId, name, kind: 'game' };
      edit({ type: 'createLineConfig', body: { ...lines, slots: { F1C: id } } });
    },
  };
}

const failFor = ({ token }, fault, when = (_call) => true) =>
  server.switchboard.set((call) =>
    call.headers.authorization === `Bearer ${token}` && when(call) ? fault : undefined,
  );
const cutOff = (person) => failFor(person, { drop: 'before' });

const savedRoster = () => api.get(`/players?seasonId=${seasons.intoId}`);
const numbersOf = (players) => players.map(({ jersey }) => jersey).sort((a, b) => a - b);

async function expectWorkKept(jersey, name) {
  const player = (await savedRoster()).find((saved) => saved.jersey === jersey);
  expect(player.notes).toBe(name);
  expect(await api.get(`/line-configs?seasonId=${seasons.intoId}`)).toContainEqual(
    expect.objectContaining({ name, slots: expect.objectContaining({ F1C: player.id }) }),
  );
}

async function expectAllToShow(numbers, ...devices) {
  const saved = await savedRoster();
  expect(numbersOf(saved)).toEqual(numbers);
  for (const device of devices) {
    await device.sync();
    expect(new Set(device.roster())).toEqual(new Set(saved));
    expect(device.refused()).toEqual([]);
  }
}

test('two staff who import at once get one copy of each, and both keep their later edits', async () => {
  const [coach, assistant] = [await deviceOf(sample.coach), await deviceOf(sample.assistant)];
  coach.importNumbers(2, 9, 17, 19);
  assistant.importNumbers(9, 17, 19, 30);
  coach.workWith(9, 'By the coach');
  assistant.workWith(17, 'By the assistant');
  await Promise.all([coach.sync(), assistant.sync()]);

  await expectAllToShow([2, 9, 17, 19, 30], coach, assistant);
  await expectWorkKept(9, 'By the coach');
  await expectWorkKept(17, 'By the assistant');
});

test('edits queued offline follow a colleague’s copies, after a lost answer and a restart', async () => {
  const [coach, assistant] = [await deviceOf(sample.coach), await deviceOf(sample.assistant)];
  cutOff(sample.assistant);
  assistant.importNumbers(9, 17);
  assistant.workWith(17, 'On the bus');
  await assistant.sync();
  coach.importNumbers(17);
  await coach.sync();

  failFor(sample.assistant, { drop: 'after' }, ({ url }) => url.endsWith('/import'));
  await assistant.sync();
  expect(numbersOf(await savedRoster())).toEqual([9, 17]);
  await assistant.syncClient.close();
  server.switchboard.clear();
  const restarted = await deviceOf(sample.assistant, assistant.items);

  await expectAllToShow([9, 17], coach, restarted);
  await expectWorkKept(17, 'On the bus');
});

test('an editor that still holds the unused id saves to the colleague’s copy', async () => {
  const [coach, assistant] = [await deviceOf(sample.coach), await deviceOf(sample.assistant)];
  cutOff(sample.assistant);
  assistant.importNumbers(17);
  const { id } = assistant.wearing(17);
  coach.importNumbers(17);
  await Promise.all([coach.sync(), assistant.sync()]);
  server.switchboard.clear();
  await assistant.sync();

  assistant.edit({ type: 'updatePlayer', id, body: { stats: { G: 3 } } });
  await assistant.sync();
  expect(await savedRoster()).toMatchObject([{ id: coach.wearing(17).id, stats: { G: 3 } }]);
});

test('a clash found on reconnecting imports nobody, and fixing it releases the later edits', async () => {
  const [coach, assistant] = [await deviceOf(sample.coach), await deviceOf(sample.assistant)];
  cutOff(sample.assistant);
  assistant.importNumbers(9, 17, 30);
  assistant.workWith(9, 'Renumbered');
  assistant.workWith(17, 'Imported by both');
  const rookie = { firstName: 'Noa', lastName: 'Weiss', jersey: 9, position: 'D' };
  coach.edit({
    type: 'createPlayer',
    body: { ...rookie, id: randomUUID(), seasonId: seasons.intoId },
  });
  coach.importNumbers(17);
  await Promise.all([coach.sync(), assistant.sync()]);
  server.switchboard.clear();
  await assistant.sync();

  expect(numbersOf(await savedRoster())).toEqual([9, 17]);
  expect(assistant.refused()).toMatchObject([{ reason: 'Number 9 is already taken' }]);
  expect(assistant.refused()[0].dependants).toHaveLength(4);

  assistant.fixRefusedImport();
  await assistant.sync();
  await expectAllToShow([9, 12, 17, 30], coach, assistant);
  await expectWorkKept(12, 'Renumbered');
  await expectWorkKept(17, 'Imported by both');
});

test('a queued import gives the number that was shown, though the source has changed since', async () => {
  const assistant = await deviceOf(sample.assistant);
  cutOff(sample.assistant);
  assistant.importNumbers(17);
  await assistant.sync();
  await api.patch(`/players/${sample.slots.F1C}`, { jersey: 71 });
  server.switchboard.clear();
  await assistant.sync();
  await expectAllToShow([17], assistant);
});
