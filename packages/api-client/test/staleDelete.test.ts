import { covering } from '../src';
import { gameDay, type Phone } from './support/gameDay';

const day = gameDay();

function deleteGame({ device }: Phone) {
  const write = { type: 'deleteGame', id: day.gameId } as const;
  device.syncClient.edit(day.team.id, covering(write, device.state().teams[day.team.id]));
}

const enterScore = () =>
  day.rink.api().patch(`/games/${day.gameId}`, { scoreFor: 3, scoreAgainst: 0 });

async function track() {
  const phone = await day.phone(await day.team.addStaff());
  day.faceOff(phone);
  day.end(phone);
  await phone.sync();
}

describe.each([
  ['tracked it', track],
  ['entered its score', enterScore],
])('once a colleague has %s', (_, act) => {
  test('an earlier delete of a game is set aside, and can be confirmed', async () => {
    const phone = await day.phone();
    phone.isOffline = true;
    deleteGame(phone);
    await act();
    const played = await day.serverGame();
    phone.isOffline = false;
    await phone.sync();

    const { refused, teams } = phone.device.state();
    expect(refused).toMatchObject([{ field: 'covers' }]);
    expect([await day.serverGame(), ...teams[day.team.id].games]).toEqual([played, played]);
    phone.device.syncClient.retryRefused(
      refused[0].key,
      covering(refused[0].write, teams[day.team.id]),
    );
    await phone.sync();
    expect((await day.team.snapshot()).games).toEqual([]);
  });

  test('a delete that covers nothing gets 409, and one without covers takes it all', async () => {
    await act();
    const url = `/games/${day.gameId}`;
    expect((await day.rink.api().send('DELETE', url, { covers: [] })).status).toBe(409);
    expect((await day.rink.api().send('DELETE', url)).status).toBe(200);
  });
});

test('Restore game brings back a deleted season, with its players and lines', async () => {
  await day.team.addSeason();
  const phone = await day.phone();
  const before = await day.team.snapshot();
  phone.isOffline = true;
  day.faceOff(phone);
  day.end(phone);
  const score = { scoreFor: 3, scoreAgainst: 0 };
  phone.device.syncClient.edit(day.team.id, { type: 'updateGame', id: day.gameId, body: score });
  await day.rink.api().delete(`/seasons/${day.team.seasonId}`);
  phone.isOffline = false;
  await phone.sync();
  expect(phone.status().state).toBe('refused');

  phone.device.syncClient.moveLogToTeam(day.gameId, day.team.id);
  await phone.sync();
  const { players, lineConfigs, games } = await day.team.snapshot();
  expect(players).toEqual(
    before.players.map((player) => ({ ...player, updatedAt: expect.any(String) })),
  );
  expect(lineConfigs).toMatchObject([{ slots: day.team.slots }]);
  expect(games).toMatchObject([
    { ...score, seasonId: day.team.seasonId, lineConfigId: lineConfigs[0].id },
  ]);
  expect(await day.serverIceSec()).toEqual({ F1C: 30, D1L: 30, G1: 30 });
  expect([phone.status().state, phone.device.state().refused]).toEqual(['uploaded', []]);
});
