import { DUTIES } from '@hlm/shared';
import type { Fault } from '../../../../apps/api/test/support/standIn';
import { until } from '../support/device';
import { gameDay, type Phone } from '../support/gameDay';
import { diceFor, SEEDS } from './dice';

const PERIOD_SEC = 240;
const FORMAT = { periodsSec: [PERIOD_SEC, PERIOD_SEC], overtimesSec: [] };
const LINES = { F: ['F1', 'F2', 'F3'], D: ['D1', 'D2'] };
const SLOT_OF = { F1: 'F1C', F2: 'F2C', F3: 'F3C', D1: 'D1L', D2: 'D2L', G1: 'G1' };
const FAULTS: Fault[] = [
  { drop: 'before' },
  { drop: 'after' },
  { delayAnswerMs: 5 },
  { refuse: 500 },
  { refuse: 503 },
  { wifiPage: true },
];

const day = gameDay();

test.each(SEEDS)(
  'the server and every phone end with the game that was played (seed %i)',
  async (seed) => {
    const [{ below, chance, oneOf }, network] = [diceFor(seed), diceFor(-seed)];
    const { rink, team } = day;
    const accounts = [rink.coach, await team.addStaff(), await team.addStaff('viewer')];
    let restore = chance(15) ? rink.backUp() : undefined;
    let mayBackUp = !restore && chance(40);
    day.gameId = await team.addGame({ format: FORMAT });
    const phones: Phone[] = [];
    for (const account of accounts)
      phones.push(await day.phone(account, { fastByMs: (below(1200) - 600) * 1000 }));
    const [coach, assistant, viewer] = phones;
    viewer.device.syncClient.watchTeam(team.id);
    const breakNetwork = () =>
      rink.switchboard().set(() => (network.chance(15) ? network.oneOf(FAULTS) : undefined));

    // The game on the ice, which knows nothing of phones.
    const ice = { period: 1, leftSec: PERIOD_SEC, F: 'F1', D: 'D1', G: 'G1' };
    const truth: Record<string, number> = {};
    function play(seconds: number) {
      rink.wait(seconds);
      ice.leftSec -= seconds;
      for (const line of [ice.F, ice.D, ice.G])
        truth[SLOT_OF[line]] = (truth[SLOT_OF[line]] ?? 0) + seconds;
    }

    let [lead, defence] = [coach, coach];
    /** The assistant claims the defence and taps nothing, so the coach's taps must still count. */
    const isPocketed = seed % 3 === 0;
    const isAlive = (phone: Phone) => phone !== coach || lead === coach;

    /** A restore to before the game takes it off the schedule until a phone puts it back. */
    const knowsGame = ({ device }: Phone) =>
      device.state().teams[team.id].games.some(({ id }) => id === day.gameId);

    function giveDefenceTo(phone: Phone) {
      if (!knowsGame(phone) || !phone.bench.replay()) return;
      play(2);
      phone.bench.enter({ type: 'claim', duties: ['D'] });
      if (isPocketed) return;
      phone.bench.line(ice.D);
      defence = phone;
    }

    function takeOver() {
      coach.isOffline = true;
      lead = defence = assistant;
      const spot = (line) => [team.slots[SLOT_OF[line]]];
      const onIce = { F: spot(ice.F), D: spot(ice.D), G: spot(ice.G) };
      if (!assistant.bench.replay()) assistant.bench.open();
      const reading = { period: ice.period, clockMs: ice.leftSec * 1000, onIce };
      assistant.bench.enter({ type: 'claim', duties: DUTIES, rink: reading });
      assistant.bench.enter({ type: 'start' });
    }

    /** Whatever the phone tapped with a full disk reaches the server, and then it restarts stale. */
    async function restartStale(phone: Phone) {
      rink.switchboard().clear();
      phone.isOffline = false;
      await until(() => phone.sync().then(() => phone.status().state === 'uploaded'));
      await phone.launch();
      phone.isFull = false;
      breakNetwork();
    }

    async function haveMishaps() {
      const phone = oneOf(phones.filter(isAlive));
      if (chance(20)) phone.isOffline = !phone.isOffline;
      if (chance(6) && phone !== viewer)
        await (phone.isFull ? restartStale(phone) : phone.launch());
      else if (chance(5) && phone !== viewer && !restore) phone.isFull = true;
      if (mayBackUp && chance(10) && !phones.some(({ isFull }) => isFull))
        [restore, mayBackUp] = [rink.backUp(), false];
      else if (restore && chance(5)) [restore] = [void (await restore()), breakNetwork()];
      for (const other of phones) if (chance(35)) await other.sync();
    }

    breakNetwork();
    [coach.isOffline, assistant.isOffline] = [chance(25), chance(25)];
    coach.bench.open();
    for (; ice.period <= FORMAT.periodsSec.length; ice.period++, ice.leftSec = PERIOD_SEC) {
      lead.bench.enter({ type: 'start' });
      while (ice.leftSec > 25) {
        play(6 + below(15));
        if (lead === coach && chance(3) && knowsGame(assistant)) takeOver();
        else if (chance(20)) {
          lead.bench.enter({ type: 'pause' });
          rink.wait(1 + below(40));
          lead.bench.enter({ type: 'start' });
        } else {
          const group = oneOf(['F', 'D'] as const);
          ice[group] = oneOf(LINES[group].filter((line) => line !== ice[group]));
          (group === 'F' ? lead : defence).bench.line(ice[group]);
          if (lead === coach && chance(10)) giveDefenceTo(defence === coach ? assistant : coach);
        }
        await haveMishaps();
      }
      play(ice.leftSec);
      lead.bench.enter({ type: ice.period === 1 ? 'next' : 'end' });
      rink.wait(60);
    }

    await restore?.();
    rink.switchboard().clear();
    for (const phone of phones) phone.isOffline = false;
    const first = below(phones.length);
    for (let turn = 0; turn < 3 * phones.length; turn++)
      await phones[(first + turn) % phones.length].sync();
    expect(await day.serverIceSec()).toEqual(truth);
    for (const phone of phones) {
      await phone.look();
      expect([day.bySlot(phone.bench.iceSec()), phone.status().state]).toEqual([truth, 'uploaded']);
    }
  },
);
