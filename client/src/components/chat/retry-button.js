import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useAccountContext } from '../../hooks/use-runtime';
import { retryMessage } from '../../messaging/outgoing-messages';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

// These copies have no recipient left to retry.
const FINAL_FAILURE_REASONS = ['memberGone', 'noRecipients', 'removedFromGroup'];

/** Queues the failed copies of a message again, or only the one for `peerId`. */
export function RetryButton({ messageId, peerId, failureReason }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  if (FINAL_FAILURE_REASONS.includes(failureReason)) return null;
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-1.5 self-center px-3"
      onPress={() => context.tasks.run(() => retryMessage(context, messageId, peerId))}
    >
      <Icon as={RotateCw} color="error" size={16} />
      <Text variant="small" weight="600" color="error">
        {t('common.retry')}
      </Text>
    </Touchable>
  );
}
