import { overrides } from './overrides';
import { Text } from '../../client/src/components/ui/text';

function PositionMap({ position: { latitude, longitude } }) {
  return (
    <Text color="text-muted" className="text-center" style={{ margin: 'auto', padding: 24 }}>
      A phone shows a map of {latitude},{longitude}
    </Text>
  );
}

export const maps = {
  PositionMap: overrides.isMapUnavailable ? null : PositionMap,
  openMapsApp: async ({ latitude, longitude }) =>
    window.alert(`A phone opens its maps app at ${latitude},${longitude}`),
};
