import { Camera, CameraView } from 'expo-camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { compareQrPayload } from '../../crypto/safety-number';
import { usePermission } from '../../hooks/use-permission';
import { Banner } from '../ui/banner';
import { BackButton, Header } from '../ui/header';
import { PermissionDenied } from '../ui/permission-denied';
import { Screen } from '../ui/screen';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { ThemedModal } from '../ui/themed-modal';

const CAMERA_PERMISSION = {
  get: Camera.getCameraPermissionsAsync,
  request: Camera.requestCameraPermissionsAsync,
};
const CAMERA_STYLE = { flex: 1 };
const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

function Viewfinder({ name, safetyNumber, onScan }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safetyNumber' });
  const permission = usePermission(CAMERA_PERMISSION);
  const [errorKey, setErrorKey] = useState(null);

  function handleBarcode({ data }) {
    const result = compareQrPayload(data, safetyNumber);
    if (result === 'invalid') setErrorKey('invalidCode');
    else onScan(result === 'match');
  }

  if (permission === 'pending') return <Spinner className="flex-1" />;
  if (permission === 'denied') return <PermissionDenied permission="scanner" icon={CameraOff} />;
  return (
    <View className="flex-1 justify-center gap-4 p-6">
      <View className="aspect-square overflow-hidden rounded-sheet bg-black">
        <CameraView
          style={CAMERA_STYLE}
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={handleBarcode}
          onMountError={() => setErrorKey('cameraFailed')}
        />
      </View>
      <Text color="text-muted" className="text-center">
        {t('scanHint', { name })}
      </Text>
      {errorKey && <Banner tone="error" message={t(errorKey)} />}
    </View>
  );
}

/** Scans a QR code, and calls `onScan` with whether it holds `safetyNumber`. */
export function SafetyNumberScanner({ name, safetyNumber, onScan, onClose }) {
  const { t } = useTranslation();
  const title = t('safetyNumber.scan', { name });
  return (
    <ThemedModal animationType="fade" aria-label={title} onClose={onClose}>
      <Screen>
        <Header title={title} leading={<BackButton onPress={onClose} />} />
        <Viewfinder name={name} safetyNumber={safetyNumber} onScan={onScan} />
      </Screen>
    </ThemedModal>
  );
}
