import { randomUUID } from 'node:crypto';
import { LIMITS } from '@hlm/shared';
import { plainShiftsOf } from './support/costlyLogs';
import { ENDED_AT, newTeam, refusal, shiftOf, uploadOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer();
let team, owner, gameId, sessionId, ana;
beforeEach(async () => {
  owner = await server.signUp();
  team = await newTeam(owner);
  ana = await team.addPlayer(9);
  gameId = await team.addGame({ lineConfigId: await team.addLines({ F1C: ana }) });
  sessionId = randomUUID();
});

const upload = (fields, id = sessionId) =>
  owner.send('PUT', `/sessions/${id}`, uploadOf(gameId, fields));
const putShift = (shift) => owner.send('PUT', `/shifts/${shift.id}`, { ...shift, sessionId });
const game = () => owner.get(`/games/${gameId}`);
const recordings = () => owner.get(`/games/${gameId}/sessions`);
const spans = async (index = 0) =>
  (await recordings())[index].shifts.map(({ startClockMs, endClockMs }) => [
    startClockMs / 1000,
    endClockMs && endClockMs / 1000,
  ]);

describe('uploads', () => {
  test('carry only what changed, and the game’s status follows them', async () => {
    const [first, mistaken] = [shiftOf(ana, 1200, null), shiftOf(ana, 1000, 990)];
    await upload({ version: 1, shifts: [first] });
    expect(await game()).toMatchObject({ status: 'live', sessionId });
    await upload({ version: 2, shifts: [{ ...first, endClockMs: 1_140_000 }, mistaken] });
    await upload({
      version: 3,
      endedAt: ENDED_AT,
      removedShiftIds: [mistaken.id],
      shifts: [shiftOf(ana, 60, 0)],
    });
    expect(await spans()).toEqual([
      [1200, 1140],
      [60, 0],
    ]);
    expect((await game()).status).toBe('final');
    await upload({ version: 4 });
    expect((await game()).status).toBe('live');
  });

  test('marked whole replace every shift', async () => {
    await upload({ version: 1, shifts: [shiftOf(ana, 1200, 1100)] });
    await upload({ version: 2, whole: true, shifts: [shiftOf(ana, 1150, 1000)] });
    expect(await spans()).toEqual([[1150, 1000]]);
  });

  test('change nothing when repeated or late', async () => {
    await upload({ version: 5, endedAt: ENDED_AT, shifts: [shiftOf(ana, 1200, 1100)] });
    const before = await recordings();
    for (const version of [5, 4]) {
      expect(await upload({ version, whole: true })).toMatchObject({
        status: 200,
        body: { changed: { sessions: [{ version: 5, endedAt: ENDED_AT }] } },
      });
    }
    expect(await recordings()).toEqual(before);
    expect((await game()).status).toBe('final');
  });

  test('take the largest game in one request, and nobody sees half of it', async () => {
    const { bench, shifts } = plainShiftsOf(LIMITS.shiftsPerSession, 50);
    let answered = false;
    const uploading = upload({ bench, shifts }).finally(() => (answered = true));
    while (!answered) {
      expect([undefined, shifts.length]).toContain((await recordings())[0]?.shifts.length);
    }
    expect((await uploading).status).toBe(200);
    expect(await spans()).toHaveLength(shifts.length);
    expect(await putShift(shiftOf(ana, 60, 0))).toMatchObject(refusal(422, /limit is 5000/));
  });

  test('that are unsound are refused whole', async () => {
    const elsewhere = await newTeam(owner);
    const stranger = await elsewhere.addPlayer(1);
    const othersShift = shiftOf(stranger, 1200, 1100);
    await elsewhere.addSession(await elsewhere.addGame(), { shifts: [othersShift] });
    const good = shiftOf(ana, 1200, 1100);
    const before = await server.dump();

    for (const [bad, status, message] of [
      [shiftOf(ana, 1150, 1000), 409, /overlaps/],
      [shiftOf(ana, 900, 950), 422, /counts down/],
      [{ ...shiftOf(ana, 400, 0), period: 4 }, 422, /before its period/],
      [{ ...shiftOf(ana, 60, 0), period: 5 }, 422, /no period 5/],
      [shiftOf(stranger, 60, 0), 422, /not on this team/],
      [{ ...shiftOf(ana, 60, 0), id: good.id }, 422, /one id/],
      [{ ...shiftOf(ana, 60, 0), sessionId: randomUUID() }, 422, /another recording/],
      [{ ...shiftOf(ana, 60, 0), id: othersShift.id }, 409, /id is already in use/],
    ]) {
      expect(await upload({ shifts: [good, bad] })).toMatchObject(refusal(status, message));
    }
    expect(await server.dump()).toBe(before);
  });

  test('can’t remove another recording’s shifts, or move to another game', async () => {
    const shift = shiftOf(ana, 1200, 1100);
    await upload({ shifts: [shift] });
    await upload({ removedShiftIds: [shift.id] }, randomUUID());
    expect(await spans()).toEqual([[1200, 1100]]);
    expect((await upload({ version: 2, gameId: await team.addGame() })).status).toBe(422);
  });

  test('are checked against the period lengths that the recording began with', async () => {
    await upload({ version: 1 });
    const format = { periodsSec: [720, 720], overtimesSec: [] };
    await owner.patch(`/games/${gameId}`, { format });
    expect((await upload({ version: 2, shifts: [shiftOf(ana, 1200, 0)] })).status).toBe(200);
    expect((await owner.get(`/games/${await team.addGame()}`)).format).toEqual(format);
  });
});

describe('two devices', () => {
  test('both recordings are kept, one counts, and an editor can switch', async () => {
    await Promise.all(
      [1140, 1145].map((endSec) =>
        upload({ endedAt: ENDED_AT, shifts: [shiftOf(ana, 1200, endSec)] }, randomUUID()),
      ),
    );
    const [first, second] = await recordings();
    expect([first.shifts.length, second.shifts.length]).toEqual([1, 1]);
    expect((await game()).sessionId).toBe(first.id);
    await owner.patch(`/games/${gameId}`, { sessionId: second.id });
    expect(await game()).toMatchObject({ sessionId: second.id, status: 'final' });
  });

  test('a takeover counts, and what the first device records later is kept beside it', async () => {
    await upload({ version: 1 });
    const takeover = await team.addSession(gameId, { continues: sessionId });
    await upload({ version: 2, endedAt: ENDED_AT, shifts: [shiftOf(ana, 1200, 0)] });
    expect(await game()).toMatchObject({ sessionId: takeover, status: 'live' });
    expect(await spans(0)).toEqual([[1200, 0]]);
  });
});

describe('single shifts', () => {
  test('on a live session are plain uploads', async () => {
    await upload({ version: 1 });
    const shift = shiftOf(ana, 1200, null);
    await putShift(shift);
    expect((await putShift(shift)).body.changed.sessions).toMatchObject([{ version: 1 }]);
    expect(await spans()).toEqual([[1200, null]]);
    expect((await upload({ version: 2 })).status).toBe(200);
  });

  test('on an ended session are corrections, which no upload overwrites', async () => {
    const [kept, extra] = [shiftOf(ana, 1200, 1100), shiftOf(ana, 500, 400)];
    const ended = { version: 3, endedAt: ENDED_AT, whole: true, shifts: [kept, extra] };
    await upload(ended);

    expect(await putShift({ ...kept, endClockMs: null })).toMatchObject(
      refusal(422, /needs an end time/, 'endClockMs'),
    );
    expect(await putShift({ ...kept, endClockMs: 450_000 })).toMatchObject(
      refusal(409, /overlaps/),
    );
    const retimed = await putShift({ ...kept, endClockMs: 1_150_000 });
    expect(retimed.body.changed.sessions).toMatchObject([{ version: 4 }]);
    expect((await owner.delete(`/shifts/${extra.id}`)).changed.sessions).toMatchObject([
      { version: 5 },
    ]);

    expect((await upload(ended)).status).toBe(200);
    for (const version of [4, 9]) {
      expect(await upload({ ...ended, version })).toMatchObject(
        refusal(409, /corrected/, 'version'),
      );
    }
    expect(await spans()).toEqual([[1200, 1150]]);
  });
});
