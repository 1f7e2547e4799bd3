import '../../src/lang/i18n';

import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../src/components/app/error-boundary';

const RENDER_ERROR = new Error('Render failed');
let shouldThrow;
let onError;

function FailingScreen() {
  if (shouldThrow) throw RENDER_ERROR;
  return <Text>Chats</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  shouldThrow = true;
  onError = jest.fn();
  render(
    <ErrorBoundary onError={onError}>
      <FailingScreen />
    </ErrorBoundary>,
  );
});

test('a render error is explained and reported', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(onError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('Try again mounts the app again', async () => {
  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Chats')).toBeOnTheScreen();
});
