import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDocumentContent } from './drafts';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { sendAttachment } from '../../media/send-attachment';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** Shows what the picked document costs, and sends it. */
export function DocumentConfirmation({ conversation, source, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const content = createDocumentContent(source);
  const sending = useAsyncAction(async () => {
    impactAsync(ImpactFeedbackStyle.Light);
    await sendAttachment(context, conversation.id, content);
    onClose();
  });

  return (
    <>
      <View className="flex-row items-center gap-3 rounded-card bg-surface-variant p-4">
        <Icon as={FileText} color="primary" size={28} />
        <Text weight="600" numberOfLines={3} className="flex-1">
          {content.details.fileName}
        </Text>
        <DataChip isLarge kind="upload" byteCount={source.sizeBytes} />
      </View>
      <ErrorBanner error={sending.error} />
      <Button
        icon={ArrowUp}
        label={t('media.sendDocument')}
        isLoading={sending.isPending}
        onPress={sending.run}
      />
      <Button
        variant="text"
        label={t('common.cancel')}
        disabled={sending.isPending}
        onPress={onClose}
      />
    </>
  );
}
