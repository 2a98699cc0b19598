import { lineupForGame, type TeamData } from '@hlm/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import stored from '../../../packages/api-client/test/fixtures/device-format-2-games.json';
import { byNumber, STORED_GAMES } from '../../api/test/support/storedGames';
import { tokenVault } from '../platform/tokenVault';
import { deviceValues } from '../stores/account/device';
import { launch, useLaunch } from '../stores/account/launch';
import { editGameLines } from '../stores/season/gameLines';
import { closeSyncClient } from '../stores/sync/sync';
import { openTeamData } from '../stores/team/openTeam';

const gameWith = (data: TeamData, opponent: string) =>
  data.games.find((game) => game.opponent === opponent)!;

function linesOf(opponent: string) {
  const data = openTeamData();
  const slots = Object.entries(lineupForGame(data, gameWith(data, opponent)).slots);
  const { numberOf } = byNumber(data.players);
  return Object.fromEntries(slots.flatMap(([slot, id]) => (id ? [[slot, numberOf(id)]] : [])));
}

async function launched() {
  const stop = launch();
  await waitFor(() => expect(useLaunch.getState().phase).toBe('ready'));
  return () => closeSyncClient().then(stop);
}

test('lines that a format 2 bench made ready become the game’s own, once', async () => {
  const id = Object.keys(stored)[0].split('/')[2];
  const createdAt = new Date().toISOString();
  await AsyncStorage.multiSet(Object.entries(stored));
  await tokenVault.write('token');
  await deviceValues.write('id', 'tablet');
  const user = { id, email: 'coach@example.com', displayName: 'Sam', createdAt, pushToken: null };
  await deviceValues.write('user', user);

  let stop = await launched();
  for (const [opponent, lines] of Object.entries(STORED_GAMES.lines))
    await waitFor(() => expect(linesOf(opponent)).toEqual(lines));
  const game = gameWith(openTeamData(), 'Tonight’s lines');
  expect(game.status).toBe('scheduled');
  editGameLines(game.id, { F1C: null });
  await stop();

  stop = await launched();
  expect(linesOf('Tonight’s lines')).toEqual({
    ...STORED_GAMES.lines['Tonight’s lines'],
    F1C: undefined,
  });
  await stop();
});
