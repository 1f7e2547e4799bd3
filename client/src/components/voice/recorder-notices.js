import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { useAccountContext } from '../../hooks/use-runtime';
import { useRecorderState } from '../../hooks/use-voice-notes';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { ModalScreen } from '../ui/modal-screen';
import { PermissionDenied } from '../ui/permission-denied';
import { ThemedModal } from '../ui/themed-modal';

/** Explains a denied microphone or a failed recording. */
export function RecorderNotices() {
  const { t } = useTranslation();
  const { voiceRecorder } = useAccountContext();
  const error = useRecorderState((state) => state.error);
  const clearError = () => voiceRecorder.clearError();
  if (error?.code !== 'microphone_denied') {
    return <ErrorBanner error={error} action={{ label: t('common.gotIt'), onPress: clearError }} />;
  }
  return (
    <ThemedModal animationType="fade" aria-label={t('voice.title')} onClose={clearError}>
      <ModalScreen title={t('voice.title')} onClose={clearError}>
        <PermissionDenied permission="microphone" icon={MicOff}>
          <Button variant="text" label={t('common.notNow')} onPress={clearError} />
        </PermissionDenied>
      </ModalScreen>
    </ThemedModal>
  );
}
