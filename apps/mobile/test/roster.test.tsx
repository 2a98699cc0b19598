import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openTeamData } from '../stores/team/openTeam';
import { launchOnPhone, press, type } from './support/phone';

const row = (name) => screen.queryByRole('button', { name: new RegExp(`^${name}, `) });
const wearing = (jersey) => openTeamData().players.find((player) => player.jersey === jersey);

test('a player is added with phone keypads, once the number is free', async () => {
  await launchOnPhone();
  await press('Add player');
  expect(screen.getByLabelText('Jersey number').props.keyboardType).toBe('number-pad');
  expect(screen.queryByLabelText('+/-')).toBeNull();
  await press('Add stats');
  expect(screen.getByLabelText('+/-').props.keyboardType).toBe(
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  );
  await type('First name', 'Noa');
  await type('Last name', 'Weiss');
  await type('Jersey number', '#9');
  await type('+/-', '-4');
  await press('Save');
  expect(await screen.findByText('Number 9 is already taken')).toBeOnTheScreen();

  await type('Jersey number', '0');
  await press('Save');
  expect(await screen.findByText('Noa Weiss')).toBeOnTheScreen();
  expect(wearing(0)).toMatchObject({ stats: { plusMinus: -4 } });
});

test('a long swipe archives, and Undo puts the player back in their slot', async () => {
  await launchOnPhone();
  await screen.findByText('Ida Berg');
  const { id } = wearing(2)!;
  const swipe = (translationX, from = row('2 Ida Berg')) =>
    act(async () => {
      fireEvent(from, 'touchStart');
      fireGestureHandler(getByGestureTestId('swipe-roster'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX },
      ]);
    });
  await swipe(-40);
  await swipe(-160, screen.getByText('Players'));
  expect(row('2 Ida Berg')).toBeOnTheScreen();

  await swipe(-160);
  await screen.findByText(/^Archived 2 Ida Berg. Taken off “Game lines” \(Pair 1 left defence\)/);
  expect(row('2 Ida Berg')).toBeNull();
  expect(openTeamData().lineConfigs[0].slots.D1L).toBeNull();

  await press('Undo');
  expect(row('2 Ida Berg')).toBeOnTheScreen();
  expect(openTeamData().lineConfigs[0].slots.D1L).toBe(id);
});

test('with no signal, a new season gets last season’s roster', async () => {
  await launchOnPhone();
  await press('Season 2025–26');
  await press('New season');
  await press('Create season');
  await press('Import from previous season');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^2 Ida Berg/ }));
  await press('Import 19 players');

  expect(await screen.findByRole('button', { name: /^3 Max Roy/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Season 2026–27' })).toBeOnTheScreen();
  expect(row('2 Ida Berg')).toBeNull();
  expect(openTeamData().players).toHaveLength(39);
});

test('a pasted list joins the roster', async () => {
  await launchOnPhone();
  await press('Import from season');
  await press('Paste a list');
  await type('Your list', 'No.,Player,Pos\n70,"St. Pierre, Maëlle",Centre\n71,Bo,G');
  await type('Last name of number 71', 'Li');
  await press('Import 2 players');

  expect(wearing(70)).toMatchObject({ firstName: 'Maëlle', lastName: 'St. Pierre', position: 'C' });
  expect(wearing(71)).toMatchObject({ firstName: 'Bo', lastName: 'Li', position: 'G' });
});
