import { render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import '../../src/lang/i18n';
import { maps } from '../../src/adapters/maps';
import { MapLink } from '../../src/components/location/map-link';
import { ThemeScope } from '../../src/components/ui/theme';
import { RuntimeContext } from '../../src/hooks/use-runtime';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const POSITION = { latitude: 38.8895, longitude: -77.0353, accuracyM: 12 };

const countMaps = () => screen.UNSAFE_queryAllByType('MapView').length;

function renderMapLink({ hasAndroidMapsKey }) {
  Constants.expoConfig.extra = { hasAndroidMapsKey };
  render(
    <RuntimeContext value={{ adapters: { maps } }}>
      <ThemeScope>
        <MapLink position={POSITION} title="Location" />
      </ThemeScope>
    </RuntimeContext>,
  );
}

test('the map is mounted only after a tap', async () => {
  renderMapLink({ hasAndroidMapsKey: true });
  expect(countMaps()).toBe(0);
  await userEvent.press(screen.getByRole('button'));
  expect(countMaps()).toBe(1);
});

test('the map is created with its camera on the position', async () => {
  renderMapLink({ hasAndroidMapsKey: true });
  await userEvent.press(screen.getByRole('button'));
  // Android throws without a heading or a pitch.
  expect(screen.UNSAFE_getByType('MapView').props.initialCamera).toEqual({
    center: { latitude: POSITION.latitude, longitude: POSITION.longitude },
    heading: 0,
    pitch: 0,
    zoom: expect.any(Number),
    altitude: expect.any(Number),
  });
});

test('without an API key, Android opens the maps app and only iOS mounts a map', async () => {
  renderMapLink({ hasAndroidMapsKey: false });
  await userEvent.press(screen.getByRole('button'));
  expect({ mapCount: countMaps(), urls: openURL.mock.calls.flat() }).toEqual(
    Platform.select({
      android: { mapCount: 0, urls: ['geo:38.8895,-77.0353?q=38.8895,-77.0353'] },
      ios: { mapCount: 1, urls: [] },
    }),
  );
});
