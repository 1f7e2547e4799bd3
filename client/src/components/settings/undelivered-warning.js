import Clock from 'lucide-react-native/icons/clock-4';
import { useTranslation } from 'react-i18next';

import { countUndeliveredMessages } from '../../db/outgoing-messages';
import { useLiveQuery } from '../../hooks/use-live-query';
import { Banner } from '../ui/banner';

const MESSAGE_TABLES = ['messages'];

/** Counts the messages whose only copy is on this phone, and renders nothing without any. */
export function UndeliveredWarning() {
  const { t } = useTranslation();
  const { data: count } = useLiveQuery(countUndeliveredMessages, MESSAGE_TABLES);
  if (!count) return null;
  return <Banner tone="warning" icon={Clock} message={t('settings.undelivered', { count })} />;
}
