import { gameDay } from './support/gameDay';
import { diceFor, SEEDS } from './simulation/dice';

const day = gameDay();
const HOUR_MS = 3_600_000;

test.each([
  ['forward', HOUR_MS],
  ['back', -HOUR_MS],
])('a phone’s time that jumps %s with the bench open changes nothing', async (_, jumpMs) => {
  const phone = await day.phone();
  day.faceOff(phone);
  day.rink.wait(10);
  phone.fastByMs += jumpMs;
  day.roll(phone, 'F2');
  await phone.launch();
  day.end(phone);
  await phone.sync();
  expect(await day.serverIceSec()).toMatchObject({ F1C: 40, F2C: 30 });
});

test.each(SEEDS)(
  'jumps change no total, and time spent locked or killed counts (seed %i)',
  async (seed) => {
    const { below, chance, oneOf } = diceFor(seed);
    const phone = await day.phone(day.rink.coach, { fastByMs: (below(600) - 300) * 1000 });
    const client = () => phone.device.syncClient;
    const truth = { F1C: 0, F2C: 0, F3C: 0 };
    let line = 'F1';
    function play(seconds: number) {
      day.rink.wait(seconds);
      truth[`${line}C`] += seconds;
    }

    /** The steady clock stops for some of it. */
    function sleep() {
      const seconds = 1 + below(20);
      play(seconds);
      phone.sleptMs += below(seconds + 1) * 1000;
      if (chance(50)) client().now();
    }

    const mishaps = [
      function jump() {
        phone.fastByMs += oneOf([-1, 1]) * oneOf([1000, 45_000, HOUR_MS, 400 * 24 * HOUR_MS]);
        // A running bench redraws every second.
        client().now();
      },
      function lock() {
        client().setInFront(false);
        for (let naps = 1 + below(2); naps > 0; naps--) sleep();
        client().setInFront(true);
      },
      function lockUnannounced() {
        sleep();
        if (chance(50)) client().setInFront(false);
        client().setInFront(true);
      },
      async function kill() {
        await client().close();
        sleep();
        await phone.launch();
      },
      () => Object.assign(phone, { isOffline: chance(50) }).sync(),
    ];

    day.faceOff(phone);
    for (let turn = 0; turn < 20; turn++) {
      await oneOf(mishaps)();
      play(3 + below(10));
      line = oneOf(['F1', 'F2', 'F3'].filter((other) => other !== line));
      phone.bench.line(line);
    }
    play(5);
    phone.bench.enter({ type: 'end' });
    await Object.assign(phone, { isOffline: false }).sync();
    expect({ F1C: 0, F2C: 0, F3C: 0, ...(await day.serverIceSec()) }).toMatchObject(truth);
  },
);
