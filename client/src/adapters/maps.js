import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

// Android reads `zoom` and iOS `altitude`. Android would apply an `initialRegion` only after it has
// started to load a world map, and loses its size if that precedes the layout.
const CAMERA = { heading: 0, pitch: 0, zoom: 15, altitude: 3000 };

function PositionMap({ position: { latitude, longitude, accuracyM }, color }) {
  const center = { latitude, longitude };
  return (
    <MapView
      initialCamera={{ ...CAMERA, center }}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {accuracyM ? <Circle center={center} radius={accuracyM} strokeColor={color} /> : null}
      <Marker coordinate={center} pinColor={color} />
    </MapView>
  );
}

export const maps = {
  /** Null on Android without an API key, where mounting a map crashes the app. */
  get PositionMap() {
    const isAvailable = Platform.OS === 'ios' || Constants.expoConfig.extra.hasAndroidMapsKey;
    return isAvailable ? PositionMap : null;
  },

  /** Rejects if no maps app is installed. */
  openMapsApp({ latitude, longitude }) {
    const coordinates = `${latitude},${longitude}`;
    return openURL(
      Platform.select({
        android: `geo:${coordinates}?q=${coordinates}`,
        ios: `maps://?ll=${coordinates}&q=${coordinates}`,
      }),
    );
  },
};
