import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecipientRow } from './recipient-row';
import { sortContactsByName } from '../../contacts/contact-search';
import { MessageRow } from '../chat/message-row';
import { SectionLabel } from '../ui/list-labels';
import { Text } from '../ui/text';

const STATUSES_BY_SECTION = {
  failed: ['failed'],
  waiting: ['queued', 'sent'],
  read: ['read'],
  delivered: ['delivered'],
};

function buildRows(recipients) {
  const sortedRecipients = sortContactsByName(recipients);
  return Object.entries(STATUSES_BY_SECTION).flatMap(([section, statuses]) => {
    const rows = sortedRecipients
      .filter(({ status }) => statuses.includes(status))
      .map((recipient) => ({ type: 'recipient', key: recipient.userId, recipient }));
    return rows.length > 0 ? [{ type: 'section', key: section, count: rows.length }, ...rows] : [];
  });
}

function SectionHeader({ section, count }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'messageDetails' });
  return (
    <>
      <SectionLabel label={t(`sections.${section}`)} detail={count} />
      {section === 'waiting' && (
        <Text variant="caption" color="text-muted" className="px-4 pb-1">
          {t('waitingHint')}
        </Text>
      )}
    </>
  );
}

/** Shows `message`, and for the user's own the state of each recipient's copy. */
export function MessageDetails({ conversation, message, recipients }) {
  const rows = useMemo(() => buildRows(recipients), [recipients]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: { type, key, count, recipient } }) =>
        type === 'section' ? (
          <SectionHeader section={key} count={count} />
        ) : (
          <RecipientRow messageId={message.id} recipient={recipient} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="bg-background-chat pb-4">
          <MessageRow row={{ message, startsDay: true }} conversation={conversation} />
        </View>
      }
    />
  );
}
