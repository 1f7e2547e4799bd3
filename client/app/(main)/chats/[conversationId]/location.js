import { Redirect, useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '../../../../src/components/location/location-picker';
import { Button } from '../../../../src/components/ui/button';
import { navigateBack } from '../../../../src/components/ui/header';
import { ModalScreen } from '../../../../src/components/ui/modal-screen';
import { PermissionDenied } from '../../../../src/components/ui/permission-denied';
import { Spinner } from '../../../../src/components/ui/spinner';
import { useConversation } from '../../../../src/hooks/use-conversation';
import { usePermission } from '../../../../src/hooks/use-permission';
import { useAdapters } from '../../../../src/hooks/use-runtime';

export default function LocationScreen() {
  const { t } = useTranslation();
  const { conversationId } = useLocalSearchParams();
  const conversation = useConversation(conversationId);
  const permissionStatus = usePermission(useAdapters().location.permission);
  if (conversation === null) return <Redirect href="/" />;
  return (
    <ModalScreen title={t('location.send')} onClose={navigateBack}>
      {permissionStatus === 'pending' && <Spinner className="flex-1" />}
      {permissionStatus === 'granted' && (
        <LocationPicker conversationId={conversationId} onSent={navigateBack} />
      )}
      {permissionStatus === 'denied' && (
        <PermissionDenied permission="location" icon={MapPinOff} note={t('location.nothingSent')}>
          <Button variant="text" label={t('common.notNow')} onPress={navigateBack} />
        </PermissionDenied>
      )}
    </ModalScreen>
  );
}
