import { render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { createNativeAdapters } from '../../src/adapters';
import { AppRoot } from '../../src/app-root';
import { StorageError } from '../../src/db/database';
import { startRuntime } from '../../src/runtime';

const startProductionRuntime = () =>
  startRuntime(() => createNativeAdapters('https://pipit.example'));

test('a fresh install opens at Welcome', async () => {
  // expo-router's drawer uses the deprecated InteractionManager.
  jest.spyOn(console, 'warn').mockImplementation();
  const runtime = await startProductionRuntime();
  render(<AppRoot getRuntime={async () => runtime} routes={getMockContext('client/app')} />);
  expect(await screen.findByText('Welcome to Pipit', {}, { timeout: 240_000 })).toBeOnTheScreen();
});

test('a failed start is explained and can be retried', async () => {
  const getRuntime = jest.fn().mockRejectedValue(new StorageError('database or disk is full'));
  render(<AppRoot getRuntime={getRuntime} />);
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(getRuntime).toHaveBeenCalledTimes(2);
});
