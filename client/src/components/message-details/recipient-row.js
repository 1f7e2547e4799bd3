import { useTranslation } from 'react-i18next';

import { describeFailure } from '../chat/delivery-note';
import { RetryButton } from '../chat/retry-button';
import { StatusIcon } from '../chat/status-icon';
import { ContactRow } from '../contacts/contact-row';
import { getMemberName } from '../groups/member-name';

/** One recipient's copy of the message `messageId`. */
export function RecipientRow({ messageId, recipient }) {
  const { t } = useTranslation();
  const { userId, status, failureReason, isInAudience } = recipient;
  const hasFailed = status === 'failed';
  return (
    <ContactRow
      testID="recipient"
      contact={recipient}
      label={getMemberName(t, recipient)}
      description={hasFailed ? describeFailure(t, failureReason, recipient) : undefined}
    >
      {hasFailed && isInAudience && (
        <RetryButton messageId={messageId} peerId={userId} failureReason={failureReason} />
      )}
      {!hasFailed && <StatusIcon itemId={userId} status={status} />}
    </ContactRow>
  );
}
