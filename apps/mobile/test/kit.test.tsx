import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { launchOnPhone, press, type } from './support/phone';

test('classes become native styles', async () => {
  await launchOnPhone();
  await press('Add player');
  expect(screen.getByRole('button', { name: 'Save' })).toHaveStyle({
    minHeight: 48,
    backgroundColor: '#00d9c0',
  });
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
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});
