import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCoordinates } from './position-format';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAdapters } from '../../hooks/use-runtime';
import { Button } from '../ui/button';
import { DataLabel } from '../ui/data-chip';
import { ModalScreen } from '../ui/modal-screen';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { ThemedModal } from '../ui/themed-modal';
import { Touchable } from '../ui/touchable';

function useMapsApp(position) {
  const { t } = useTranslation();
  const { maps } = useAdapters();
  const { run, error } = useAsyncAction(() => maps.openMapsApp(position));
  return { label: t(error ? 'location.noMapsApp' : 'location.openInMaps'), onPress: run };
}

function MapModal({ position, title, onClose }) {
  const { colors } = useTheme();
  const { PositionMap } = useAdapters().maps;
  const mapsApp = useMapsApp(position);
  return (
    <ThemedModal animationType="fade" aria-label={title} onClose={onClose}>
      <ModalScreen title={title} onClose={onClose}>
        <View className="flex-1 bg-surface-variant">
          <PositionMap position={position} color={colors.brand} />
        </View>
        <View className="gap-3 p-4">
          <Text selectable weight="600" className="text-center">
            {formatCoordinates(position)}
          </Text>
          <Button variant="tonal" icon={ExternalLink} {...mapsApp} />
        </View>
      </ModalScreen>
    </ThemedModal>
  );
}

/** Loads a map of `position` on a tap. A build without a map opens the phone's maps app. */
export function MapLink({ position, title, color = 'primary' }) {
  const { t } = useTranslation();
  const { PositionMap } = useAdapters().maps;
  const [isMapOpen, setIsMapOpen] = useState(false);
  const mapsApp = useMapsApp(position);
  const { label, onPress } = PositionMap
    ? { label: t('location.showMap'), onPress: () => setIsMapOpen(true) }
    : mapsApp;
  return (
    <>
      <Touchable className="min-h-11 max-w-full flex-row items-center gap-1.5" onPress={onPress}>
        <Text variant="small" weight="600" color={color} className="shrink">
          {label}
        </Text>
        {/* The system loads the tiles, so the app cannot measure them. */}
        <DataLabel kind="download" label={t('location.usesData')} />
      </Touchable>
      {isMapOpen && (
        <MapModal position={position} title={title} onClose={() => setIsMapOpen(false)} />
      )}
    </>
  );
}
