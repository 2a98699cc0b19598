import fc from 'fast-check';
import {
  changesOf,
  lengthOf,
  likelyClosing,
  mendsOfChange,
  missedChange,
  playedAsOf,
  shiftEdit,
  sum,
  withMergedPlayers,
} from '../src';
import { slots, uuid } from './sample';
import { at, claim, pause, Phone, send, spotsOf, start, takeOver } from './sampleGame';

const PERIOD_SEC = 600;
const TURNS = 10;
const format = (seconds) => ({ periodsSec: [seconds, seconds], overtimesSec: [], shiftSec: 90 });

const mishap = fc.constantFrom(...Array(6).fill('none'), 'missed', 'late', 'wrong', 'unseenSub');
const turn = fc.record({
  offsetSec: fc.integer({ min: -15, max: 15 }),
  stopSec: fc.constantFrom(0, 0, 25, 70),
  F: fc.integer({ min: 1, max: 3 }),
  D: fc.integer({ min: 1, max: 2 }),
  mishap,
});
const story = fc.record({
  turns: fc.array(turn, { minLength: 2 * TURNS, maxLength: 2 * TURNS }),
  colleague: fc.constantFrom('none', 'door', 'carPark', 'pocket', 'takeover', 'unaware', 'twin'),
  joinsAt: fc.integer({ min: 1, max: 2 * TURNS - 1 }),
  wrongLength: fc.boolean(),
  merges: fc.boolean(),
});

/** What happened at the rink: each shift's lines, its readings, and when its change was made. */
function shiftsOf(turns) {
  let [seconds, F, D] = [0, 0, 0];
  return turns.map((each, index) => {
    const edge = (place) =>
      place % TURNS === 0 ? 0 : (place % TURNS) * (PERIOD_SEC / TURNS) + turns[place].offsetSec;
    const [fromSec, toSec] = [edge(index), edge(index + 1) || PERIOD_SEC];
    if (index > 0) [F, D] = [(F + each.F) % 4, (D + each.D) % 3];
    const stopSec = index === 0 ? 0 : fromSec === 0 ? 300 : each.stopSec;
    const stoppedAt = seconds;
    seconds += stopSec + toSec - fromSec;
    const period = index < TURNS ? 1 : 2;
    const lines = { F: `F${F + 1}`, D: `D${D + 1}` };
    return { ...each, ...lines, period, fromSec, toSec, stopSec, stoppedAt, endsAt: seconds };
  });
}

/** Who records each duty in a shift. A colleague joins, in one of several ways, at `joinsAt`. */
function staffFor({ colleague, joinsAt }, coach, other, index) {
  const hasJoined = index >= joinsAt;
  if (colleague === 'twin') return { clock: [coach, other], F: [coach, other], D: [coach, other] };
  const all =
    hasJoined && (colleague === 'takeover' || colleague === 'unaware') ? [other] : [coach];
  const hasDoor = colleague === 'carPark' || (colleague === 'door' && hasJoined);
  return { clock: all, F: all, D: hasDoor ? [other] : all };
}

function join({ colleague }, coach, other, shift, before) {
  const seconds = shift.stoppedAt - 1;
  const rink = takeOver(before.period, PERIOD_SEC - before.toSec + 1, before.F, before.D);
  if (colleague === 'door') other.hear(coach).play([seconds, claim('D')]);
  if (colleague === 'pocket') other.hear(coach).play([seconds, claim('clock', 'F', 'D')]);
  if (colleague === 'takeover') other.hear(coach).play([seconds, claim('clock', 'F', 'D')]);
  if (colleague === 'unaware') other.play([seconds, rink]);
}

/** Taps the game with its mishaps, and returns the phone that holds it all, and the mends that it needs. */
function record(given, shifts) {
  const isPlain = ['none', 'door', 'pocket', 'takeover'].includes(given.colleague);
  const opening = { format: format(given.wrongLength && isPlain ? 900 : PERIOD_SEC) };
  const [coach, other] = ['coach', 'other'].map((id, rank) =>
    new Phone(id).open(rank - 60, opening),
  );
  if (given.colleague === 'carPark') other.play([-30, claim('D')]);
  const mends = [];
  shifts.forEach((shift, index) => {
    const { stoppedAt, stopSec, fromSec, period } = shift;
    if (index === given.joinsAt) join(given, coach, other, shift, shifts[index - 1]);
    const staff = staffFor(given, coach, other, index);
    const by = (duty, seconds, action) =>
      staff[duty].forEach((phone) => phone.play([seconds, action]));
    const canSlip = fromSec > 0 && stopSec === 0 && given.colleague !== 'twin';
    const mishap =
      canSlip && Math.abs(index - given.joinsAt) > 1 && !mends.some((m) => m.index === index - 1)
        ? shift.mishap
        : 'none';
    if (stopSec > 0) by('clock', stoppedAt, fromSec === 0 ? { type: 'next' } : pause);
    if (index > 0) by('D', stoppedAt + stopSec / 2, send(shift.D));
    const wrong = ['F1', 'F2', 'F3', 'F4'].find(
      (key) => ![shifts[index - 1], shift, shifts[index + 1]].some((s) => s?.F === key),
    );
    if (index > 0 && mishap !== 'missed')
      by(
        'F',
        stoppedAt + stopSec / 2 + (mishap === 'late' ? 8 : 0),
        send(mishap === 'wrong' ? wrong : shift.F),
      );
    if (stopSec > 0 || index === 0) by('clock', stoppedAt + stopSec, start);
    if (mishap === 'missed' && shifts[index + 1]?.F === shifts[index - 1].F)
      by('F', stoppedAt, send(shift.F));
    else if (mishap !== 'none')
      mends.push({
        ...shift,
        mishap,
        index,
        time: { period, clockMs: (PERIOD_SEC - fromSec) * 1000 },
      });
  });
  const last = shifts.at(-1);
  for (const phone of staffFor(given, coach, other, shifts.length).clock)
    phone.play([
      last.endsAt,
      (replay, now) => likelyClosing(replay, 'end', now) ?? { type: 'end' },
    ]);
  return { phone: coach.hear(other), mends };
}

function mendOf({ mishap, time, F, stoppedAt, period }) {
  return (replay, now) => {
    const taps = [{ type: 'ice', onIce: { F: spotsOf(F) } }];
    if (mishap === 'missed') return missedChange(replay, time, taps, now);
    const game = playedAsOf(replay, now);
    if (mishap === 'unseenSub') {
      const own = game.shifts.find(
        (s) =>
          s.playerId === spotsOf(F)[0] && s.period === period && s.startClockMs === time.clockMs,
      );
      return shiftEdit(game, own.playerId, own, { ...own, endClockMs: own.endClockMs + 10_000 });
    }
    const isTheOne = ({ mark }) =>
      mark.taps[0].onIce?.F && Math.abs(mark.at - at(stoppedAt)) <= 8000;
    const change = changesOf(replay, period).find(({ moves }) => moves.some(isTheOne));
    const edited = change.taps.map((each) => (each.onIce?.F ? taps[0] : each));
    return mendsOfChange(replay, change, { time, taps: edited }, now);
  };
}

test('if someone recorded each door at each moment, every total is that of the game played', () => {
  const property = fc.property(story, (given) => {
    const shifts = shiftsOf(given.turns);
    const { phone, mends } = record(given, shifts);
    phone.play([9000, { type: 'format', format: format(PERIOD_SEC) }]);
    const corrections = mends.filter(({ mishap }) => mishap === 'unseenSub');
    for (const each of [...corrections, ...mends.filter((other) => !corrections.includes(other))])
      phone.play([9001, mendOf(each)]);
    const presentId = (id) => (given.merges && id === slots.F2LW ? uuid(555) : id);
    if (given.merges) phone.log = withMergedPlayers(phone.log, { [slots.F2LW]: uuid(555) });

    const truth = { [slots.G1]: 2 * PERIOD_SEC };
    for (const { F, D, fromSec, toSec } of shifts)
      for (const id of [...spotsOf(F), ...spotsOf(D)].map(presentId))
        truth[id] = (truth[id] ?? 0) + toSec - fromSec;
    for (const { F } of corrections) truth[presentId(spotsOf(F)[0])] -= 10;
    const game = phone.game(9999);
    const secondsOf = (id) =>
      sum(game.shifts.filter(({ playerId }) => playerId === id).map(lengthOf)) / 1000;
    const playerIds = new Set(game.shifts.map(({ playerId }) => playerId));
    expect(Object.fromEntries([...playerIds].map((id) => [id, secondsOf(id)]))).toEqual(truth);
    expect(game.isLive).toBe(false);
  });
  fc.assert(property, {
    seed: 23,
    endOnFailure: !process.env.SHRINK,
    numRuns: Number(process.env.SEEDS ?? 100),
  });
});
