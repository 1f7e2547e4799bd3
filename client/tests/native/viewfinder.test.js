import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import '../../src/lang/i18n';
import { Viewfinder } from '../../src/components/media/viewfinder';
import { ThemeScope } from '../../src/components/ui/theme';
import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { RuntimeContext } from '../../src/hooks/use-runtime';

jest.mock('expo-router', () => ({}));

const getCameraProps = () => screen.UNSAFE_getByType('CameraView').props;
const selectMode = (label) => userEvent.press(screen.getByText(label));

function renderViewfinder(adapters = {}) {
  const store = configureStore({ reducer: { settings: () => DEFAULT_SETTINGS } });
  render(
    <Provider store={store}>
      <RuntimeContext value={{ adapters }}>
        <ThemeScope>
          <Viewfinder onCapture={jest.fn()} />
        </ThemeScope>
      </RuntimeContext>
    </Provider>,
  );
  act(() => getCameraProps().onCameraReady());
}

test('video is recorded at the highest resolution that is sent', () => {
  renderViewfinder();
  expect(getCameraProps().videoQuality).toBe('720p');
});

test('the microphone is open only in the video mode', async () => {
  renderViewfinder();
  await selectMode(/^Video/);
  expect(getCameraProps().mute).toBe(false);
  await selectMode('Photo');
  expect(getCameraProps().mute).toBe(true);
});

test('a recording that ends because the camera closes is deleted', async () => {
  let finishRecording;
  const recordVideo = () => new Promise((resolve) => (finishRecording = resolve));
  const deleteFile = jest.fn();
  renderViewfinder({ mediaCodec: { recordVideo }, temporaryFiles: { deleteFile } });
  await selectMode(/^Video/);
  await userEvent.press(screen.getByRole('button', { name: 'Record video' }));
  screen.unmount();
  await act(async () => finishRecording('file:///cache/video.mp4'));
  expect(deleteFile).toHaveBeenCalledWith('file:///cache/video.mp4');
});
