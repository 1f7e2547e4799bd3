import { isPermissionGranted, overrides } from './overrides';

const SAMPLE_POSITION = { latitude: 38.8895, longitude: -77.0353, accuracyM: 12 };

const getPosition = () => overrides.position ?? SAMPLE_POSITION;

let wasPermissionRequested = false;

export const location = {
  permission: {
    get: async () => ({ granted: wasPermissionRequested && isPermissionGranted('location') }),
    async request() {
      wasPermissionRequested = true;
      return { granted: isPermissionGranted('location') };
    },
  },

  isServiceEnabled: async () => !overrides.isLocationServiceDisabled,
  getLastKnownPosition: async () => getPosition(),

  async watchPosition(onPosition) {
    const timer = setTimeout(() => onPosition(getPosition()), overrides.positionDelayMs ?? 0);
    return { remove: () => clearTimeout(timer) };
  },
};
