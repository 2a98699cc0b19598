import { setTimeout as sleep } from 'node:timers/promises';
import { entriesOf, Refusal, SLOT_KEYS } from '@hlm/shared';
import { signUp } from '../../../../apps/api/test/support/client';
import { follow } from '../../../../apps/api/test/support/socket';
import { startStandIn, type Fault } from '../../../../apps/api/test/support/standIn';
import { newTeam } from '../../../../apps/api/test/support/team';
import type { DeviceLog } from '../../src';
import { openDevice, until, type Device } from '../support/device';
import { inIdOrder } from '../support/rosterActions';
import { act } from './coach';
import { diceFor, SEEDS } from './dice';

const STEPS = 90;

const FAULTS: Fault[] = [
  { drop: 'before' },
  { drop: 'after' },
  { drop: 'after' },
  { delayMs: 15 },
  { delayAnswerMs: 15 },
  { refuse: 500 },
  { refuse: 503 },
  { refuse: 429 },
  { refuse: 401 },
  { wifiPage: true },
];

let server;
beforeAll(async () => (server = await startStandIn()));
afterAll(() => server.close());

async function newClub() {
  const team = await newTeam(await signUp(server.url));
  const playerIds = [];
  for (let jersey = 0; jersey < 7; jersey++) playerIds.push(await team.addPlayer(jersey));
  const lineConfigId = await team.addLines(
    Object.fromEntries(playerIds.map((id, index) => [SLOT_KEYS[index * 3], id])),
  );
  await team.addSeason();
  await team.addGame({ lineConfigId });
  return { team, staff: [await team.addStaff(), await team.addStaff(), await team.addStaff()] };
}

const setAside = (device: Device) =>
  device.state().refused.flatMap((entry) => [entry, ...entry.dependants]);
const hasNoRepeats = (values) => new Set(values).size === values.length;

test.each(SEEDS)(
  'three devices end equal to the server, with each write applied once or set aside (seed %i)',
  async (seed) => {
    const [dice, network] = [diceFor(seed), diceFor(-seed)];
    const { team, staff } = await newClub();
    const witness = await follow(team.owner, team.id);
    /** Every write that a device saved, by its key. One that it retried goes on under a new key. */
    const saved = new Map();
    const everRefused = new Set();
    const isOffline = staff.map(() => false);
    const savesLeft = staff.map(() => Infinity);
    const devices: Device[] = [];

    async function launch(index: number) {
      savesLeft[index] = Infinity;
      const beforeSave = (key, text) => {
        if (savesLeft[index]-- <= 0) return devices[index].kill();
        if (!key.endsWith('/outbox')) return;
        const { queue, refused } = JSON.parse(text).value;
        for (const queued of queue) saved.set(queued.key, queued.write);
        for (const entry of refused) everRefused.add(entry.key);
      };
      const { token, id } = staff[index];
      devices[index] = await openDevice(
        server.url,
        { token, user: { id, displayName: 'Assistant' } },
        { items: devices[index]?.items, retryMs: 4, beforeSave },
      );
      devices[index].syncClient.watchTeam(team.id);
    }

    try {
      for (const index of staff.keys()) await launch(index);
      await until(() => devices.every((device) => team.id in device.state().teams));
      await Promise.all(devices.map((device) => device.syncClient.refresh()));
      server.switchboard.set(({ headers }) => {
        if (isOffline[staff.findIndex(({ token }) => headers.authorization === `Bearer ${token}`)])
          return { drop: 'before' };
        return network.chance(30) ? network.oneOf(FAULTS) : undefined;
      });

      for (let step = 0; step < STEPS; step++) {
        const index = dice.below(staff.length);
        if (devices[index].isKilled()) await launch(index);
        const device = devices[index];
        try {
          act(device, team.id, dice);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        if (dice.chance(6)) isOffline[index] = !isOffline[index];
        if (dice.chance(8)) device.dropSockets();
        if (dice.chance(4)) savesLeft[index] = dice.below(4);
        if (dice.chance(30)) void device.syncClient.resume();
        await sleep(dice.below(6));
        if (dice.chance(3)) device.kill();
      }

      server.switchboard.clear();
      savesLeft.fill(Infinity);
      await until(async () => {
        for (const index of staff.keys()) {
          if (devices[index].isKilled()) await launch(index);
          await devices[index].syncClient.resume();
        }
        const { revision, games } = await team.snapshot();
        const isSettled = ({ connection, queue, confirmed, logs }) =>
          connection !== 'signedOut' &&
          queue.length === 0 &&
          Object.values<DeviceLog>(logs).every(
            ({ game, hasUnsent }) => !hasUnsent || !games.some(({ id }) => id === game.id),
          ) &&
          confirmed[team.id].revision === revision;
        return (
          devices.every((device) => isSettled(device.state())) &&
          witness.pushes.at(-1)!.revision === revision
        );
      });

      for (const device of devices) await device.syncClient.refresh();
      const truth = await team.snapshot();
      for (const device of devices)
        expect(inIdOrder(device.state().teams[team.id])).toEqual(inIdOrder(truth));
      expect(
        hasNoRepeats(
          truth.players
            .filter(({ archived }) => !archived)
            .map(({ seasonId, jersey }) => seasonId + jersey),
        ),
      ).toBe(true);
      expect(
        hasNoRepeats(truth.players.map(({ seasonId, lineageId }) => seasonId + lineageId)),
      ).toBe(true);
      for (const { slots } of truth.lineConfigs)
        expect(hasNoRepeats(Object.values(slots).filter(Boolean))).toBe(true);

      const receipts = await server.context.storage.db
        .selectFrom('receipts')
        .select(['key', 'revision'])
        .where('teamId', '=', team.id)
        .execute();
      const applied = new Set(receipts.map(({ key }) => key));
      const accountedFor = new Set([
        ...applied,
        ...everRefused,
        ...devices.flatMap(setAside).map(({ key }) => key),
      ]);
      const exists = (id) => JSON.stringify(truth).includes(`"id":"${id}"`);
      const lost = [...saved].filter(
        ([key, write]) =>
          !accountedFor.has(key) && !(write.type.startsWith('delete') && !exists(write.id)),
      );
      expect(lost).toEqual([]);
      // Each change that the server made is a write's one receipt, or an upload.
      const unexplained = witness.pushes.filter(
        (push) =>
          push.author &&
          !receipts.some(({ revision }) => revision === push.revision) &&
          !(push.changed as { sessions? })?.sessions,
      );
      expect(unexplained).toEqual([]);

      for (const device of devices) {
        for (const { game, log } of Object.values(device.state().logs)) {
          const idsOf = (entries) => entries.map(({ id }) => id).sort();
          if (truth.games.some(({ id }) => id === game.id)) {
            const { entries } = await team.owner.get(`/games/${game.id}/log`);
            expect(idsOf(entriesOf(log))).toEqual(idsOf(entries));
          } else if (entriesOf(log).length > 0)
            expect(device.statusOf(game.id).state).toBe('refused');
        }
      }
    } finally {
      server.switchboard.clear();
      witness.socket.terminate();
      devices.forEach((device) => device.kill());
    }
  },
);
