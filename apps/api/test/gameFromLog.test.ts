import { randomUUID } from 'node:crypto';
import { EMPTY_SLOTS, format1Snapshot, undoOf } from '@hlm/shared';
import { iceSecOf, playPeriod, recorder } from './support/recorder';
import { ENDED_AT, newTeam, refusal, shiftOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team, owner, gameId, ana, ben;
beforeEach(async () => {
  owner = await server.signUp();
  team = await newTeam(owner);
  [ana, ben] = [await team.addPlayer(9), await team.addPlayer(11)];
  gameId = await team.addGame();
});

const newDevice = (setup) => recorder(owner, { gameId, slots: { F1C: ana, F2C: ben }, ...setup });
const game = () => owner.get(`/games/${gameId}`);
const sessions = () => owner.get(`/games/${gameId}/sessions`);
const spans = ({ shifts }) =>
  shifts.map(({ playerId, startClockMs, endClockMs }) => [
    playerId,
    startClockMs / 1000,
    endClockMs && endClockMs / 1000,
  ]);
const SCHEDULED = { status: 'scheduled', sessionId: null, totals: null };

async function enterAndUpload(device, second, action) {
  const entry = device.enter(second, action);
  expect((await device.upload()).status).toBe(200);
  return entry;
}

describe('a game’s status and totals', () => {
  test('follow its log, from the first tap to a mend after the end', async () => {
    const device = newDevice();
    device.tap(-30, { type: 'sit', playerId: ben });
    device.tap(-20, { type: 'back', playerId: ben });
    await device.upload();
    expect(await game()).toMatchObject(SCHEDULED);

    device.enter(0, { type: 'start' });
    const change = device.tap(240, { type: 'line', line: 'F2' });
    await device.upload();
    expect(await game()).toMatchObject({ status: 'live', sessionId: device.id, totals: null });
    expect(spans((await sessions())[0])).toEqual([
      [ana, 600, 360],
      [ben, 360, null],
    ]);

    const end = await enterAndUpload(device, 600, { type: 'end' });
    expect(await game()).toMatchObject({ status: 'final' });
    expect(iceSecOf(await game())).toEqual({ [ana]: 240, [ben]: 360 });
    const moves = [{ entryId: change.id, earlierMs: 10_000 }];
    await enterAndUpload(device, 700, { type: 'retime', moves });
    expect(iceSecOf(await game())).toEqual({ [ana]: 230, [ben]: 370 });

    await enterAndUpload(device, 710, undoOf(device.replay(), end));
    expect(await game()).toMatchObject({ status: 'live', totals: null });
  });

  test('go back to scheduled with a discard, which can be undone', async () => {
    const device = playPeriod(newDevice());
    await device.upload();
    const played = await game();
    const discard = await enterAndUpload(device, 700, { type: 'discard' });
    expect(await game()).toMatchObject(SCHEDULED);
    expect(await owner.send('PATCH', `/games/${gameId}`, { sessionId: device.id })).toMatchObject(
      refusal(422, /discarded/, 'sessionId'),
    );
    await enterAndUpload(device, 710, undoOf(device.replay(), discard));
    expect(await game()).toEqual(played);
  });

  test('go back to scheduled when a stray tap is undone', async () => {
    const device = newDevice();
    const stray = await enterAndUpload(device, 0, { type: 'start' });
    expect((await game()).status).toBe('live');
    await enterAndUpload(device, 2, undoOf(device.replay(), stray));
    expect(await game()).toMatchObject(SCHEDULED);
  });

  test.each(['first', 'second'])('join two phones’ parts, the %s arriving first', async (order) => {
    const first = newDevice();
    first.enter(0, { type: 'start' });
    first.tap(240, { type: 'line', line: 'F2' });
    const second = newDevice({ deviceId: 'assistant' });
    const rink = { period: 1, clockMs: 330_000, onIce: { F: [null, ben], D: [], G: [] } };
    second.enter(270, { type: 'claim', duties: ['clock', 'F', 'D'], rink });
    second.enter(270, { type: 'start' });
    second.tap(420, { type: 'line', line: 'F1' });
    second.enter(600, { type: 'end' });

    const devices = order === 'first' ? [first, second] : [second, first];
    for (const device of devices) await device.upload();
    expect(await game()).toMatchObject({ status: 'final', sessionId: devices[0].id });
    expect(iceSecOf(await game())).toEqual({ [ana]: 420, [ben]: 180 });
  });

  test('are the first session’s where two overlap, until an editor switches', async () => {
    const [first, second] = [newDevice(), newDevice({ slots: { F1C: ben, F2C: ana } })];
    for (const device of [first, second]) await playPeriod(device).upload();
    expect(iceSecOf(await game())).toEqual({ [ana]: 420, [ben]: 180 });
    const { changed } = await owner.patch(`/games/${gameId}`, { sessionId: second.id });
    expect(changed.games).toEqual([await game()]);
    await enterAndUpload(first, 700, { type: 'deleteShift', shiftId: randomUUID() });
    expect(await game()).toMatchObject({ sessionId: second.id });
    expect(iceSecOf(await game())).toEqual({ [ana]: 180, [ben]: 420 });
  });

  test('pass to a device’s format 1 session that continues the counted one', async () => {
    const continues = await team.addSession(gameId, { shifts: [shiftOf(ana, 1200, 1100)] });
    const [stored] = await sessions();
    const shifts = [shiftOf(ana, 1200, 1000)];
    const own = { ...stored, id: randomUUID(), continues, endedAt: ENDED_AT, shifts };
    await owner.put(`/sessions/${own.id}`, { gameId, entries: [format1Snapshot(own, [])] });
    expect(await game()).toMatchObject({ status: 'final', sessionId: own.id });
    expect(iceSecOf(await game())).toEqual({ [ana]: 200 });
  });

  test.each(['before', 'after'])('know a player merged %s the upload', async (when) => {
    const seasonId = await team.addSeason();
    const [kept, merged] = [randomUUID(), randomUUID()];
    const importAs = (id) =>
      owner.post(`/seasons/${seasonId}/import`, { players: [{ id, sourcePlayerId: ana }] });
    await importAs(kept);
    gameId = await team.addGame({ seasonId });
    const device = playPeriod(newDevice({ slots: { F1C: merged, F2C: ben } }));
    if (when === 'before') await importAs(merged);
    await device.upload();
    if (when === 'after') expect((await importAs(merged)).changed.games).toHaveLength(1);

    expect(iceSecOf(await game())).toEqual({ [kept]: 420, [ben]: 180 });
    expect(spans((await sessions())[0])[0]).toEqual([kept, 600, 360]);
    expect((await owner.get(`/games/${gameId}/log`)).entries).toEqual(device.entries());
  });
});

describe('single shifts', () => {
  const putShift = (shift, query = '') => owner.send('PUT', `/shifts/${shift.id}${query}`, shift);

  test('correct a game that was tapped, and stand when it is ended again', async () => {
    const device = playPeriod(newDevice());
    await device.upload();
    const [first, , third] = (await sessions())[0].shifts;
    const added = { ...shiftOf(ben, 100, 40), sessionId: device.id };
    expect(await putShift({ ...first, endClockMs: 100_000 })).toMatchObject(refusal(409, /overl/));
    expect((await putShift({ ...first, endClockMs: 400_000 })).status).toBe(200);
    await owner.delete(`/shifts/${third.id}`);
    expect((await owner.send('DELETE', `/shifts/${third.id}`)).status).toBe(404);
    await putShift(added);
    expect(iceSecOf(await game())).toEqual({ [ana]: 200, [ben]: 240 });
    await owner.delete(`/shifts/${added.id}`);

    await enterAndUpload(device, 610, undoOf(device.replay(), device.entries().at(-1)));
    expect(await putShift(first, '?correction=true')).toMatchObject(refusal(409, /again/));
    await enterAndUpload(device, 620, { type: 'end' });
    expect(iceSecOf(await game())).toEqual({ [ana]: 200, [ben]: 180 });
  });

  test('are refused in time that was never played, with the reason', async () => {
    const device = newDevice({ format: { periodsSec: [600, 600], overtimesSec: [] } });
    device.enter(0, { type: 'start' });
    device.enter(400, { type: 'end' });
    await device.upload();
    const plainId = await team.addSession(await team.addGame(), { period: 2, endedAt: ENDED_AT });
    const put = (sessionId, period, startSec, endSec) =>
      putShift({ ...shiftOf(ben, startSec, endSec), sessionId, period });

    expect(await put(device.id, 1, 250, 199)).toMatchObject(
      refusal(422, /1st.* stopped at 3:20/, 'endClockMs'),
    );
    expect(await put(device.id, 2, 600, 550)).toMatchObject(
      refusal(422, /2nd.* never played/, 'period'),
    );
    expect((await put(device.id, 1, 250, 200)).status).toBe(200);
    expect(iceSecOf(await game())).toEqual({ [ana]: 400, [ben]: 50 });

    expect(await put(plainId, 3, 60, 0)).toMatchObject(refusal(422, /3rd.* never played/));
    expect((await put(plainId, 1, 60, 0)).status).toBe(200);
    expect((await put(plainId, 2, 1200, 1100)).status).toBe(200);
    expect(await put(plainId, 2, 60, 0)).toMatchObject(refusal(422, /stopped at 18:20/));
  });

  test('close a shift that a plain session ended with open', async () => {
    const shift = shiftOf(ana, 60, null);
    const ended = { clockMs: 0, endedAt: ENDED_AT, shifts: [shift] };
    const sessionId = await team.addSession(gameId, ended);
    await putShift({ ...shift, sessionId, endClockMs: 0 });
    expect(spans((await sessions())[0])).toEqual([[ana, 60, 0]]);
  });
});

describe('a plain session', () => {
  test('reads as it was uploaded', async () => {
    const bench = {
      format: { periodsSec: [900], overtimesSec: [] },
      slots: { ...EMPTY_SLOTS, F1C: ana },
      onIce: { F: [ana], D: [], G: [] },
      sitting: [ben],
    };
    const fields = { bench, period: 2, running: true, onIceForward: 4, onIceDefense: 3 };
    await team.addSession(gameId, { ...fields, clockMs: 1_100_123, version: 7 });
    expect(await sessions()).toMatchObject([{ ...fields, clockMs: 1_100_123, version: 7 }]);
  });

  test('stores only what each upload changes', async () => {
    const [kept, dropped, added] = [600, 400, 200].map((sec) => shiftOf(ana, sec, sec - 50));
    const id = await team.addSession(gameId, { whole: true, shifts: [kept, dropped] });
    const [session] = await sessions();
    const upload = { ...session, version: 2, whole: true, shifts: [kept, added] };
    expect((await owner.put(`/sessions/${id}`, upload)).entries.added).toMatchObject([
      { shifts: [added], removedShiftIds: [dropped.id], players: {} },
    ]);
    expect((await owner.send('DELETE', `/shifts/${dropped.id}`)).status).toBe(404);
  });
});

test('two coaches’ marks of who is absent merge', async () => {
  const mark = (coach, absent) => coach.patch(`/games/${gameId}`, { absent });
  await Promise.all([mark(owner, { [ana]: true }), mark(await team.addStaff(), { [ben]: true })]);
  expect((await game()).absentIds.sort()).toEqual([ana, ben].sort());
  await mark(owner, { [ana]: false, [ben]: true });
  expect((await game()).absentIds).toEqual([ben]);
});
