import { STORED, VersionedStorage } from '@hlm/api-client';
import {
  applyChanges,
  createGame,
  createLineConfig,
  createPlayer,
  newTeamData,
  playerInput,
} from '@hlm/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SAMPLE_PLAYERS } from '../../../api/src/demo/samplePlayers';
import { App } from '../../App';
import { newId } from '../../platform/ids';
import { tokenVault } from '../../platform/tokenVault';
import { deviceValues } from '../../stores/account/device';

const now = new Date().toISOString();
const user = {
  id: newId(),
  email: 'coach@example.com',
  displayName: 'Sam Rivera',
  createdAt: now,
  pushToken: null,
};

function sampleTeam() {
  const stamp = { userId: user.id, now };
  const [seasonId, lineConfigId] = [newId(), newId()];
  let data = newTeamData(
    { id: newId(), name: 'Wolves U14', level: 'youth', seasonId, seasonLabel: '2025–26' },
    user.displayName,
    stamp,
  );
  const slots = {};
  for (const { slot, fields } of SAMPLE_PLAYERS) {
    slots[slot] = newId();
    data = applyChanges(
      data,
      createPlayer(data, playerInput.parse({ ...fields, id: slots[slot], seasonId }), stamp),
    );
  }
  data = applyChanges(
    data,
    createLineConfig(
      data,
      { id: lineConfigId, seasonId, name: 'Game lines', kind: 'game', slots },
      stamp,
    ),
  );
  return applyChanges(
    data,
    createGame(data, {
      id: newId(),
      seasonId,
      startsAt: now,
      opponent: 'Hawks',
      homeAway: 'home',
      lineConfigId,
    }),
  );
}

/** Also waits for what the press starts, such as a form's checks. */
export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  // The handler is not awaited, since it may itself be waiting for the answer to a question.
  await act(async () => void fireEvent.press(button));
}

export async function type(label: string, typed: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, typed));
}

/** Launches the whole app on a phone that is signed in and holds the sample team, and opens it. */
export async function launchOnPhone(tab?: string) {
  const data = sampleTeam();
  await AsyncStorage.clear();
  await tokenVault.write('token');
  await deviceValues.write('user', user);
  await new VersionedStorage(AsyncStorage, `hlm/user/${user.id}/`).write(
    STORED.team(data.team.id),
    data,
  );
  render(<App />);
  await press(/Wolves U14/);
  if (tab) fireEvent.press(await screen.findByLabelText(tab));
  return data;
}
