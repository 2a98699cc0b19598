import { DUTIES } from '@hlm/shared';
import { Unreachable } from '../../src';
import { benchOf, iceSecOf } from './bench';
import { openDevice } from './device';
import { openRink, type Rink } from './rink';

/** A phone at the rink, whose signal, storage and clock a test controls. */
export async function phoneOf(rink: Rink, account, teamId: string, gameId: string, options = {}) {
  const phone = {
    isOffline: false,
    isFull: false,
    fastByMs: 0,
    sleptMs: 0,
    requests: [] as { method?: string; url: string; data? }[],
    ...options,
    device: undefined as never as Awaited<ReturnType<typeof openDevice>>,
    bench: undefined as never as ReturnType<typeof benchOf>,
    status: () => phone.device.statusOf(gameId),
    sync: () => phone.device.syncClient.resume(),
    /** Starts the app, or kills it between two taps and starts it again. */
    async launch(as = account) {
      await phone.device?.syncClient.close();
      phone.device = await openDevice(rink.url, as, {
        items: phone.device?.items,
        wallClock: () => rink.now() + phone.fastByMs,
        steadyClock: () => rink.now() - phone.sleptMs,
        beforeRequest(request) {
          if (phone.isOffline) throw new Unreachable();
          phone.requests.push(request);
        },
        beforeSave(_key, text) {
          if (phone.isFull && text) throw new Error('Disk full');
        },
      });
      phone.bench = benchOf(phone.device, teamId, gameId);
      await phone.sync();
      await phone.look();
    },
    look: () => phone.device.syncClient.loadLog(teamId, gameId).catch(() => undefined),
  };
  await phone.launch();
  return phone;
}

export type Phone = Awaited<ReturnType<typeof phoneOf>>;

/** A team with a game to play, and its head coach's phone. Call it in a file's top level. */
export function gameDay() {
  const phones: Phone[] = [];
  const day = {
    rink: undefined as never as Rink,
    team: undefined as never as Awaited<ReturnType<Rink['addTeam']>>,
    gameId: '',
    async phone(account = day.rink.coach, options = {}) {
      phones.push(await phoneOf(day.rink, account, day.team.id, day.gameId, options));
      return phones.at(-1)!;
    },
    serverGame: (gameId = day.gameId) => day.rink.api().get(`/games/${gameId}`),
    serverIceSec: async () => day.bySlot(iceSecOf((await day.serverGame()).totals)),
    bySlot: (iceSec: Record<string, number>, slots = day.team.slots) =>
      Object.fromEntries(
        Object.entries(slots).flatMap(([slot, id]) => (iceSec[id!] ? [[slot, iceSec[id!]]] : [])),
      ),
    /** Each line in turn goes on after 30 seconds. */
    roll({ bench }: Phone, ...lines: string[]) {
      for (const line of lines) {
        day.rink.wait(30);
        bench.line(line);
      }
    },
    faceOff({ bench }: Phone) {
      bench.open();
      bench.enter({ type: 'start' });
    },
    end({ bench }: Phone) {
      day.rink.wait(30);
      bench.enter({ type: 'end' });
    },
    takeOver({ bench }: Phone, clockSec: number, forward: string, period = 1) {
      const { slots } = day.team;
      const onIce = { F: [slots[forward]], D: [slots.D1L], G: [slots.G1] };
      if (!bench.replay()) bench.open();
      bench.enter({
        type: 'claim',
        duties: DUTIES,
        rink: { period, clockMs: clockSec * 1000, onIce },
      });
      bench.enter({ type: 'start' });
    },
  };
  beforeEach(async () => {
    day.rink = await openRink();
    day.team = await day.rink.addTeam();
    day.gameId = await day.team.addGame();
  });
  afterEach(async () => {
    for (const { device } of phones.splice(0)) device.kill();
    await day.rink.close();
  });
  return day;
}
