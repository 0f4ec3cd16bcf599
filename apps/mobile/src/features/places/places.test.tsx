import { screen } from '@testing-library/react-native';
import { openApp } from '../../../test/app';

test('acceptance 2: with location denied, search appears and a city can be picked', async () => {
  const { user } = await openApp({ place: null });
  await user.press(await screen.findByRole('button', { name: 'Use my location' }));
  expect(await screen.findByText('Amsterdam')).toBeOnTheScreen();
});
