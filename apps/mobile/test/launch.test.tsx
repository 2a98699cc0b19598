import { screen } from '@testing-library/react-native';
import { launchOnPhone } from './support/phone';

test('with no signal, the app opens signed in, on the team it holds', async () => {
  await launchOnPhone('Schedule');
  expect(await screen.findByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  expect(await screen.findByText('Offline – changes will sync')).toBeOnTheScreen();
});
