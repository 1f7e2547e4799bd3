import Clock from 'lucide-react-native/icons/clock-4';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { countUndeliveredMessages } from '../../db/outgoing-messages';
import { useLiveQuery } from '../../hooks/use-live-query';
import { Banner } from '../ui/banner';

const MESSAGE_TABLES = ['messages'];

/** Counts the messages whose only copy is on this phone, and renders nothing without any. */
export function UndeliveredWarning({ conversationId }) {
  const { t } = useTranslation();
  const query = useCallback((db) => countUndeliveredMessages(db, conversationId), [conversationId]);
  const { data: count = 0 } = useLiveQuery(query, MESSAGE_TABLES);
  return (
    <Banner
      isVisible={count > 0}
      tone="warning"
      icon={Clock}
      message={t('settings.undelivered', { count })}
    />
  );
}
