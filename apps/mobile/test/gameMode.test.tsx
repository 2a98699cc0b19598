import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Platform, Share } from 'react-native';
import { launchOnPhone, press, type } from './support/phone';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('a game is tracked through a locked phone, ended and shared', async () => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  // Both clocks stand, or a slow machine would look like a phone whose time was set back.
  jest.spyOn(performance, 'now').mockReturnValue(performance.now());
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const unlockAfter = (seconds) =>
    act(async () => {
      now += seconds * 1000;
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([event, listener]) => event === 'change' && listener('active'));
    });

  await launchOnPhone('Schedule');
  await press(/vs Hawks/);
  await press('Start game mode');
  await press('Start clock');
  await unlockAfter(59);
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await unlockAfter(1);
  // Both groups reach the shift length together, which is felt once.
  expect(impactAsync).toHaveBeenCalledTimes(2);
  await press(/^Send F2/);
  await press('On ice: 19 Chen');
  await press('Put on 10 Singh');
  await unlockAfter(30);
  expect(screen.getByTestId('game-clock')).toHaveTextContent('18:30');
  expect(screen.getByText('On device')).toBeOnTheScreen();
  expect(useKeepAwake).toHaveBeenCalled();
  expect(impactAsync).toHaveBeenCalledTimes(5);

  await press('End game');
  await press('It ended early');
  await press('Enter the score');
  await type('Our goals', '2');
  await type('Their goals', '0');
  await press('Save score');
  expect(
    await screen.findByLabelText('9 Ana Novak: 1:00, 1 shift, average 1:00'),
  ).toBeOnTheScreen();
  await press('Share');
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message).toMatch(
    /^Wolves U14 2–0 Hawks[^]*10 Arjun Singh: 0:30 \(1 shift/,
  );
});

test('a game is scheduled with the system’s date picker', async () => {
  await launchOnPhone('Schedule');
  await press('New game');
  await type('Opponent', 'Otters');
  const chosen = new Date(2040, 0, 31, 23);
  if (Platform.OS === 'ios')
    fireEvent(screen.getByLabelText('Date and time'), 'valueChange', {}, chosen);
  else {
    await press(/^Change the date/);
    await act(async () =>
      jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0].onValueChange!({} as never, chosen),
    );
  }
  await press('Save game');
  expect(await screen.findByText('January 2040')).toBeOnTheScreen();
});
