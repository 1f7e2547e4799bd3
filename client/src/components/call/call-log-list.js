import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { CallLogRow } from './call-log-row';
import { VOICE_CALL_MINUTES_PER_MB } from '../../constants/data-costs';
import { useFormat } from '../../hooks/use-format';
import { countCalendarDays } from '../../utils/dates';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/floating-button';
import { SectionLabel } from '../ui/list-labels';

function EmptyCallLog() {
  const { t } = useTranslation();
  return (
    <EmptyState
      sticker="sleepy"
      title={t('calls.emptyTitle')}
      description={t('calls.emptyDescription', { minutes: VOICE_CALL_MINUTES_PER_MB })}
    >
      <Button
        variant="tonal"
        icon={Phone}
        label={t('calls.chooseContact')}
        onPress={() => router.navigate('/new-chat')}
      />
    </EmptyState>
  );
}

/** `calls`, latest first, under a label for each day. */
export function CallLogList({ calls }) {
  const { formatDay } = useFormat();
  if (calls.length === 0) return <EmptyCallLog />;

  function renderCall({ item: call, index }) {
    const laterCall = calls[index - 1];
    const startsDay = !laterCall || countCalendarDays(call.startedAt, laterCall.startedAt) > 0;
    return (
      <>
        {startsDay && <SectionLabel label={formatDay(call.startedAt)} />}
        <CallLogRow call={call} />
      </>
    );
  }

  return (
    <FlashList
      data={calls}
      keyExtractor={(call) => call.id}
      renderItem={renderCall}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={FLOATING_BUTTON_CLEARANCE}
    />
  );
}
