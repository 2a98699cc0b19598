import { fireEvent, screen } from '@testing-library/react-native';
import { launchOnPhone, press, type } from './support/phone';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('a missed change is added after the game', async () => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  await launchOnPhone('Schedule');
  await press(/vs Hawks/);
  await press('Start game mode');
  await press('Start clock');
  now += 90_000;
  await press('End game');
  await press('It ended early');

  await press('Changes');
  await press('Add a missed change');
  await type('Time on the clock', '1910');
  fireEvent.press(screen.getByRole('checkbox', { name: 'F2' }));
  await press('Add change');
  expect(await screen.findByLabelText('19:10 F2 on')).toBeOnTheScreen();
  expect(screen.getByLabelText('Undo missed change')).toBeOnTheScreen();
});
