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
