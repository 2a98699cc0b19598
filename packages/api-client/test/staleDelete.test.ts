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
