import { assertField, isUnsignedInteger } from '../messaging/item-codec';

// A unit is at most 1.1 m. MessagePack needs 5 bytes for such an integer, and 9 for a float.
const UNITS_PER_DEGREE = 100_000;

function encodeDegrees(degrees) {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function decodeDegrees(units, maxDegrees, fieldName) {
  assertField(
    Number.isInteger(units) && Math.abs(units) <= maxDegrees * UNITS_PER_DEGREE,
    fieldName,
  );
  return units / UNITS_PER_DEGREE;
}

export const LOCATION_MESSAGE_KIND = {
  code: 6,
  hasAttachment: false,
  encodeDetails: ({ latitude, longitude, accuracyM }) => [
    encodeDegrees(latitude),
    encodeDegrees(longitude),
    accuracyM,
  ],
  decodeDetails([latitude, longitude, accuracyM = null]) {
    assertField(accuracyM === null || isUnsignedInteger(accuracyM), 'accuracyM');
    return {
      latitude: decodeDegrees(latitude, 90, 'latitude'),
      longitude: decodeDegrees(longitude, 180, 'longitude'),
      accuracyM,
    };
  },
};
