import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { launchOnPhone, press, type } from './support/phone';

/** A touch as the phone delivers it: the watcher is asked first, and may keep it. */
async function touch(name: string, { x = 100, y = 500, at }) {
  const watcher = screen.getByTestId('touch-watcher').props;
  const isKept = watcher.onStartShouldSetResponderCapture({
    nativeEvent: { pageX: x, pageY: y, timestamp: at },
  });
  if (!isKept) await press(name);
  watcher.onTouchEnd({ nativeEvent: { timestamp: at + 60 } });
}

test('classes become native styles', async () => {
  await launchOnPhone();
  await press('Add player');
  expect(screen.getByRole('button', { name: 'Save' })).toHaveStyle({
    minHeight: 48,
    backgroundColor: '#00d9c0',
  });
});

test('a second touch on the spot does nothing, and one elsewhere or later acts', async () => {
  await launchOnPhone();
  await touch('Add player', { at: 1000 });
  await touch('Close', { x: 110, at: 1250 });
  expect(screen.getByText('New player')).toBeOnTheScreen();
  await touch('Close', { x: 160, at: 1400 });
  expect(screen.queryByText('New player')).toBeNull();
  await touch('Add player', { x: 160, at: 1900 });
  expect(screen.getByText('New player')).toBeOnTheScreen();
});

test('a question over a sheet shares its Modal, and Android’s back closes only the top one', async () => {
  await launchOnPhone();
  await press('Add player');
  await type('First name', 'Ada');
  await press('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('First name')).toBeNull();

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Ada');
  await press('Close');
  await press('Discard');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});
