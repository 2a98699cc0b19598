import { entriesOf, shiftEdit, undoOf } from '@hlm/shared';
import { benchOf, iceSecOf } from './support/bench';
import { until } from './support/device';
import { gameDay } from './support/gameDay';

const day = gameDay();
const { roll, faceOff, end, takeOver, serverGame, serverIceSec, bySlot } = day;
const uploadsOf = ({ requests }) => requests.filter(({ method }) => method === 'PUT');

describe('one phone', () => {
  test('a game shows as live and final offline, and uploads in one request', async () => {
    const phone = await day.phone();
    phone.isOffline = true;
    faceOff(phone);
    expect(phone.bench.game().status).toBe('live');
    roll(phone, 'F2', 'F1');
    end(phone);
    await phone.launch();
    const shown = phone.bench.game();
    expect([shown.status, phone.status().state]).toEqual(['final', 'onDevice']);
    phone.isOffline = false;
    await phone.sync();
    expect([uploadsOf(phone).length, phone.status().state]).toEqual([1, 'uploaded']);
    expect(await serverGame()).toEqual(shown);
    expect(await serverIceSec()).toEqual({ F1C: 60, F2C: 30, D1L: 90, G1: 90 });
  });

  test('a late tap saves one small page, sends one entry, and leaves the teams as they were', async () => {
    const phone = await day.phone();
    faceOff(phone);
    for (let tap = 0; tap < 300; tap++) phone.bench.line(`F${(tap % 2) + 2}`);
    await phone.sync();
    const [before, { teams }] = [new Map(phone.device.items), phone.device.state()];
    const { id } = phone.bench.line('F1')!;
    expect(phone.device.state().teams).toBe(teams);
    const written = () =>
      [...phone.device.items].filter(([key, text]) => before.get(key) !== text).join();
    await until(() => written().includes(id));
    expect(written().length).toBeLessThan(10_000);
    phone.requests.length = 0;
    await phone.sync();
    expect(phone.requests.filter(({ url }) => url !== '/teams')).toMatchObject([
      { data: { entries: [{ type: 'change' }] } },
    ]);
  });

  test('entries with long lists go in requests that the server takes', async () => {
    const phone = await day.phone();
    phone.isOffline = true;
    faceOff(phone);
    const spread = Array.from({ length: 500 }, (_, index) => [500 - index, index]);
    for (let fit = 1; fit <= 12; fit++) {
      day.rink.wait(30);
      phone.bench.enter({ type: 'fit', clockMs: 1_200_000 - fit * 20_000, spread });
    }
    await Object.assign(phone, { isOffline: false }).sync();
    expect(phone.status().state).toBe('uploaded');
  });

  test('a full disk is shown at once, and the stale game that reopens lessens nothing', async () => {
    const phone = await day.phone();
    faceOff(phone);
    roll(phone, 'F2');
    await phone.sync();
    phone.isFull = true;
    roll(phone, 'F3');
    await until(() => phone.device.state().unsaved.length > 0);
    expect(phone.status().state).toBe('unsaved');
    roll(phone, 'F1', 'F2');
    end(phone);
    await phone.sync();
    const played = { F1C: 60, F2C: 60, F3C: 30, D1L: 150, G1: 150 };
    expect(await serverIceSec()).toEqual(played);

    phone.isOffline = true;
    await phone.launch();
    end(phone);
    phone.isOffline = false;
    await phone.sync();
    expect([await serverIceSec(), bySlot(phone.bench.iceSec())]).toEqual([played, played]);
  });

  test('a save that failed is made after the next lull, and the warning goes', async () => {
    const phone = await day.phone();
    phone.isOffline = phone.isFull = true;
    faceOff(phone);
    await until(() => phone.status().state === 'unsaved');
    phone.isFull = false;
    await until(() => phone.status().state === 'onDevice');
    await phone.launch();
    expect(phone.bench.game().status).toBe('live');
  });

  test('opening a log offline fails only if the server is known to have more', async () => {
    const [coach, assistant] = [await day.phone(), await day.phone(await day.team.addStaff())];
    const load = ({ device }) => device.syncClient.loadLog(day.team.id, day.gameId);
    assistant.device.syncClient.discardLog(day.gameId);
    faceOff(coach);
    for (const phone of [coach, assistant]) await phone.sync();
    coach.isOffline = assistant.isOffline = true;
    roll(coach, 'F2');
    await expect(load(coach)).resolves.toBeUndefined();
    await expect(load(assistant)).rejects.toThrow('Can’t reach the server');
  });

  test('looking at a game leaves nothing behind', async () => {
    const phone = await day.phone();
    expect([...phone.device.items.keys()].filter((key) => key.includes(day.gameId))).toEqual([]);
    expect(uploadsOf(phone)).toEqual([]);
  });

  test('a stray tap can be discarded or undone, and the discard can be undone', async () => {
    const phone = await day.phone();
    const statuses = async () => {
      const shown = phone.bench.game().status;
      await phone.sync();
      return [shown, (await serverGame()).status];
    };
    phone.bench.open();
    phone.bench.line('F2');
    expect(await statuses()).toEqual(['live', 'live']);
    const discard = phone.bench.enter({ type: 'discard' });
    expect(await statuses()).toEqual(['scheduled', 'scheduled']);
    phone.bench.enter(undoOf(phone.bench.replay()!, discard));
    expect(await statuses()).toEqual(['live', 'live']);
    phone.bench.undo();
    expect(await statuses()).toEqual(['scheduled', 'scheduled']);
  });

  test('the game clock ignores a phone’s clock being set back, also across a restart', async () => {
    const phone = await day.phone();
    faceOff(phone);
    roll(phone, 'F2');
    phone.fastByMs = -3_600_000;
    await phone.launch();
    end(phone);
    await phone.sync();
    expect(await serverIceSec()).toMatchObject({ F1C: 30, F2C: 30 });
  });
});

describe('two phones', () => {
  test('a tap reaches a viewer in one push, with no fetch', async () => {
    const [coach, viewer] = [await day.phone(), await day.phone(await day.team.addStaff('viewer'))];
    viewer.device.syncClient.discardLog(day.gameId);
    viewer.device.syncClient.watchTeam(day.team.id);
    const isLevel = (count) => entriesOf(viewer.bench.log()).length === count;
    faceOff(coach);
    await coach.sync();
    await until(() => isLevel(2));
    await viewer.sync();
    viewer.requests.length = 0;
    roll(coach, 'F2');
    await coach.sync();
    await until(() => isLevel(3));
    expect(viewer.requests).toEqual([]);
  });

  test('two doors merge by time, with no signal and clocks minutes apart', async () => {
    const coach = await day.phone(day.rink.coach, { fastByMs: 240_000 });
    faceOff(coach);
    await coach.sync();
    const assistant = await day.phone(await day.team.addStaff(), { fastByMs: -420_000 });
    coach.isOffline = assistant.isOffline = true;
    assistant.bench.enter({ type: 'claim', duties: ['D'] });
    roll(coach, 'F2');
    roll(assistant, 'D2');
    end(coach);
    for (const phone of [assistant, coach]) await Object.assign(phone, { isOffline: false }).sync();
    expect(await serverIceSec()).toEqual({ F1C: 30, F2C: 60, D1L: 60, D2L: 30, G1: 90 });
  });

  test('whoever takes a door can say which pair is on, though their phone already shows it', async () => {
    const coach = await day.phone();
    faceOff(coach);
    await coach.sync();
    const assistant = await day.phone(await day.team.addStaff());
    assistant.isOffline = true;
    roll(coach, 'D2');
    day.rink.wait(10);
    assistant.bench.enter({ type: 'claim', duties: ['D'] });
    roll(assistant, 'D1');
    end(coach);
    for (const phone of [coach, assistant]) await Object.assign(phone, { isOffline: false }).sync();
    expect(await serverIceSec()).toMatchObject({ D1L: 60, D2L: 40 });
  });

  test.each([
    ['that saw the start', true],
    ['that never had a signal', false],
  ])('a dead phone’s late taps join an offline takeover %s', async (_, sawStart) => {
    const [coach, assistant] = [await day.phone(), await day.phone(await day.team.addStaff())];
    coach.isOffline = !sawStart;
    faceOff(coach);
    await coach.sync();
    await assistant.sync();
    coach.isOffline = assistant.isOffline = true;
    roll(coach, 'F2', 'F3', 'F1', 'F2');
    day.rink.wait(10);
    takeOver(assistant, 1200 - 130, 'F2C');
    roll(assistant, 'F3');
    end(assistant);
    for (const phone of [assistant, coach, assistant])
      await Object.assign(phone, { isOffline: false }).sync();
    const played = { F1C: 60, F2C: 70, F3C: 60, D1L: 190, G1: 190 };
    expect(await serverIceSec()).toEqual(played);
    for (const { bench } of [coach, assistant])
      expect([bench.game().status, bySlot(bench.iceSec())]).toEqual(['final', played]);
  });

  test('a colleague’s correction stands when the offline coach undoes the end and ends again', async () => {
    const coach = await day.phone();
    faceOff(coach);
    roll(coach, 'F2', 'F3');
    end(coach);
    await coach.sync();
    const assistant = await day.phone(await day.team.addStaff());
    const shift = assistant.bench.played().shifts.find((s) => s.playerId === day.team.slots.F2C)!;
    assistant.isOffline = coach.isOffline = true;
    assistant.bench.enter({ type: 'deleteShift', shiftId: shift.id });
    await assistant.launch();
    expect(assistant.status().state).toBe('onDevice');
    coach.bench.undo();
    coach.bench.enter({ type: 'start' });
    end(coach);
    for (const phone of [assistant, coach]) await Object.assign(phone, { isOffline: false }).sync();
    expect(await serverIceSec()).toEqual({ F1C: 30, F3C: 60, D1L: 120, G1: 120 });
  });

  test('a played game keeps its numbers', async () => {
    const phone = await day.phone();
    faceOff(phone);
    end(phone);
    await day.rink.api().patch(`/players/${day.team.slots.F1C}`, { jersey: 77 });
    await phone.sync();
    expect(phone.bench.played().lineup.players[day.team.slots.F1C!].jersey).toBe(1);
  });
});

describe('when the server says no', () => {
  test('a game deleted mid-game is kept, says so, and can be restored whole', async () => {
    const phone = await day.phone();
    faceOff(phone);
    await phone.sync();
    await day.rink.api().delete(`/games/${day.gameId}`);
    roll(phone, 'F2');
    await phone.sync();
    end(phone);
    phone.isOffline = true;
    await phone.launch();
    expect(phone.status()).toEqual({ state: 'refused', reason: 'This game was deleted.' });
    phone.isOffline = false;
    phone.device.syncClient.moveLogToTeam(day.gameId, day.team.id);
    await phone.sync();
    expect(await serverIceSec()).toMatchObject({ F1C: 30, F2C: 30 });
    expect(phone.status().state).toBe('uploaded');
  });

  test('a game deleted with one door unsent comes back with both doors', async () => {
    const coach = await day.phone();
    faceOff(coach);
    roll(coach, 'F2');
    await coach.sync();
    const assistant = await day.phone(await day.team.addStaff());
    assistant.isOffline = true;
    assistant.bench.enter({ type: 'claim', duties: ['D'] });
    roll(assistant, 'D2');
    end(coach);
    await coach.sync();
    await day.rink.api().delete(`/games/${day.gameId}`);
    await Object.assign(assistant, { isOffline: false }).sync();
    expect(assistant.status()).toEqual({ state: 'refused', reason: 'This game was deleted.' });

    assistant.device.syncClient.moveLogToTeam(day.gameId, day.team.id);
    for (const phone of [assistant, coach, coach]) await phone.sync();
    expect(await serverIceSec()).toEqual({ F1C: 30, F2C: 60, D1L: 60, D2L: 30, G1: 90 });
  });

  test('a game moved to another team keeps its mends and corrections, and their undoing', async () => {
    const phone = await day.phone();
    faceOff(phone);
    roll(phone, 'F2', 'F3', 'F1');
    end(phone);
    const { bench } = phone;
    const shiftOf = (slot) =>
      bench.played().shifts.find((s) => s.playerId === day.team.slots[slot])!;
    const later = (slot) => {
      const shift = shiftOf(slot);
      const [startClockMs, endClockMs] = [shift.startClockMs - 10_000, shift.endClockMs - 5000];
      return shiftEdit(bench.played(), shift.playerId, shift, {
        period: 1,
        startClockMs,
        endClockMs,
      });
    };
    bench.enter(later('F2C'));
    bench.enter(later('F3C'));
    bench.undo();
    bench.enter({ type: 'deleteShift', shiftId: shiftOf('F1C').id });
    const played = { F1C: 30, F2C: 25, F3C: 30, D1L: 120, G1: 120 };
    await phone.sync();
    expect(await serverIceSec()).toEqual(played);

    const other = await day.rink.addTeam();
    await phone.sync();
    phone.device.syncClient.moveLogToTeam(day.gameId, other.id);
    await phone.sync();
    const [{ totals }] = (await other.snapshot()).games;
    expect(bySlot(iceSecOf(totals), other.slots)).toEqual(played);
  });

  test('an uploaded game that is deleted leaves the device, and stays deleted', async () => {
    const phone = await day.phone();
    faceOff(phone);
    end(phone);
    await phone.sync();
    await day.rink.api().delete(`/games/${day.gameId}`);
    await phone.launch();
    expect([...phone.device.items.keys()].filter((key) => key.includes(day.gameId))).toEqual([]);
    expect((await day.team.snapshot()).games).toEqual([]);
  });

  test('a role lost mid-game is said, and the taps go once it is back', async () => {
    const account = await day.team.addStaff();
    const setRole = (role) =>
      day.rink.api().patch(`/memberships/${account.membershipId}`, { role });
    const phone = await day.phone(account);
    faceOff(phone);
    await setRole('viewer');
    end(phone);
    await phone.sync();
    expect(phone.status()).toEqual({
      state: 'refused',
      reason: expect.stringMatching(/view-only/),
    });
    await setRole('editor');
    await phone.sync();
    expect([phone.status().state, (await serverGame()).status]).toEqual(['uploaded', 'final']);
  });

  test('a game that the server always fails on holds up no other game and no edit', async () => {
    const stuck = await day.phone();
    faceOff(stuck);
    const { sessionId } = stuck.bench.replay()!;
    end(stuck);
    day.rink
      .switchboard()
      .set(({ url }) => (url.endsWith(sessionId) ? { refuse: 500 } : undefined));
    const nextId = await day.team.addGame();
    await stuck.sync();
    const next = { ...stuck, bench: benchOf(stuck.device, day.team.id, nextId) };
    faceOff(next);
    stuck.device.syncClient.edit(day.team.id, {
      type: 'updateGame',
      id: nextId,
      body: { opponent: 'Owls' },
    });
    await stuck.sync();
    expect(await serverGame(nextId)).toMatchObject({ status: 'live', opponent: 'Owls' });
    expect(stuck.status().state).toBe('onDevice');
  });
});
