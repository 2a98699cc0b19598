import { signUp } from '../../../apps/api/test/support/client';
import { iceSecOf } from './support/bench';
import { gameDay, type Phone } from './support/gameDay';

const day = gameDay();
const { roll, faceOff, end, serverGame, serverIceSec, bySlot } = day;
const PLAYED = { F1C: 30, F2C: 30, F3C: 30, D1L: 90, G1: 90 };

async function playGame(phone: Phone) {
  faceOff(phone);
  roll(phone, 'F2', 'F3');
  end(phone);
  await phone.sync();
}

test('a game recorded since the backup is sent again, also by a phone that has restarted', async () => {
  const restore = day.rink.backUp();
  const phone = await day.phone();
  await playGame(phone);
  await phone.device.syncClient.close();
  await restore();
  await phone.launch();
  expect(await serverIceSec()).toEqual(PLAYED);
});

test('a restore during a game loses none of it', async () => {
  const phone = await day.phone();
  faceOff(phone);
  const restore = await phone.sync().then(day.rink.backUp);
  roll(phone, 'F2');
  await phone.sync();
  await restore();
  roll(phone, 'F3');
  end(phone);
  await phone.sync();
  expect(await serverIceSec()).toEqual(PLAYED);
});

test('a colleague who only looked refills it, and puts back a game scheduled since the backup', async () => {
  const account = await day.team.addStaff();
  const restore = day.rink.backUp();
  day.gameId = await day.team.addGame({ opponent: 'Owls' });
  const coach = await day.phone();
  await playGame(coach);
  coach.isOffline = true;
  const assistant = await day.phone(account);
  await restore();
  await assistant.sync();
  expect([(await serverGame()).opponent, await serverIceSec()]).toEqual(['Owls', PLAYED]);
});

async function expectMoveToNewTeam(phone: Phone, owner) {
  expect(phone.status()).toEqual({ state: 'refused', reason: expect.stringMatching(/team/) });
  const team = await day.rink.addTeam(owner);
  await phone.sync();
  phone.device.syncClient.moveLogToTeam(day.gameId, team.id);
  await phone.sync();
  const [{ totals }] = (await team.snapshot()).games;
  const { F2C: _, ...corrected } = PLAYED;
  expect(bySlot(iceSecOf(totals), team.slots)).toEqual(corrected);
  expect(day.gameId in phone.device.state().logs).toBe(false);
}

function deleteSecondLinesShift({ bench }: Phone) {
  const shift = bench.played().shifts.find(({ playerId }) => playerId === day.team.slots.F2C)!;
  bench.enter({ type: 'deleteShift', shiftId: shift.id });
}

test('a game whose team a restore took is kept through a sign-out, and can join another', async () => {
  const restore = day.rink.backUp();
  day.team = await day.rink.addTeam();
  day.gameId = await day.team.addGame();
  const phone = await day.phone();
  await playGame(phone);
  deleteSecondLinesShift(phone);
  await phone.sync();
  await restore();
  await phone.sync();
  await phone.device.syncClient.close('cache');
  await phone.launch();
  await expectMoveToNewTeam(phone, day.rink.api());
});

test('on an empty server, the same address inherits the device’s games, and another does not', async () => {
  const phone = await day.phone();
  await playGame(phone);
  deleteSecondLinesShift(phone);
  await phone.sync();
  await day.rink.startEmpty();
  await phone.sync();
  await phone.device.syncClient.close('cache');
  const accountOf = ({ token, id, email }) => ({ token, user: { id, email, displayName: 'Sam' } });

  await phone.launch(accountOf((await signUp(day.rink.url)) as never));
  expect(phone.device.state().logs).toEqual({});
  const reborn = await signUp(day.rink.url, 'Sam', day.rink.coach.user.email);
  await phone.launch(accountOf(reborn as never));
  await expectMoveToNewTeam(phone, reborn);
});

describe('a player added since the backup', () => {
  async function playWithNewcomer() {
    const restore = day.rink.backUp();
    const id = await day.team.addPlayer(40, { lastName: 'Newcomer', notes: 'Nut allergy' });
    const lineConfigId = await day.team.addLines({ ...day.team.slots, F1C: id });
    day.gameId = await day.team.addGame({ lineConfigId });
    const phone = await day.phone();
    await playGame(phone);
    return { id, phone, restore };
  }

  test.each(['stays signed in', 'is signed out by the restore'])(
    'is refilled with their ice time, by a phone that %s',
    async (how) => {
      const { id, phone, restore } = await playWithNewcomer();
      const player = await day.rink.api().get(`/players/${id}`);
      if (how !== 'stays signed in') {
        phone.device.store.setState({ connection: 'signedOut' });
        await phone.device.syncClient.close('cache');
      }
      await restore();
      await phone.launch();
      await phone.sync();
      expect(await day.rink.api().get(`/players/${id}`)).toEqual({
        ...player,
        updatedAt: expect.any(String),
      });
      expect(iceSecOf((await serverGame()).totals)[id]).toBe(30);
      expect(phone.device.state()).toMatchObject({ keptSeasons: [], queue: [], refused: [] });
    },
  );

  test('is not mistaken for one whom a colleague deleted', async () => {
    const { id, phone } = await playWithNewcomer();
    await day.rink.api().delete(`/players/${id}`);
    await phone.sync();
    await phone.sync();
    expect((await day.rink.api().send('GET', `/players/${id}`)).status).toBe(404);
    expect(phone.device.state()).toMatchObject({ queue: [], refused: [] });
  });

  test('is refilled with a season that was started since, and its game goes there', async () => {
    const restore = day.rink.backUp();
    const seasonId = await day.team.addSeason();
    const id = await day.team.addPlayer(40, { seasonId });
    const lineConfigId = await day.team.addLines({ F1C: id }, { seasonId });
    day.gameId = await day.team.addGame({ seasonId, lineConfigId });
    const phone = await day.phone();
    faceOff(phone);
    end(phone);
    await phone.sync();
    await restore();
    for (let round = 0; round < 3; round++) await phone.sync();
    expect(await serverGame()).toMatchObject({ seasonId, totals: [{ playerId: id, iceSec: 30 }] });
    expect(await day.rink.api().get(`/players?seasonId=${seasonId}`)).toMatchObject([{ id }]);
  });
});
