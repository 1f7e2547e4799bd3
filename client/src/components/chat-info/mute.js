import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock-4';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getConversationName } from '../../contacts/names';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useFormat } from '../../hooks/use-format';
import { useIsMuted } from '../../hooks/use-is-muted';
import { useAccountContext } from '../../hooks/use-runtime';
import {
  MAX_MUTED_UNTIL,
  MUTE_DURATIONS_MS,
  muteConversation,
  unmuteConversation,
} from '../../messaging/conversations/local-state';
import { ActionTile } from '../groups/action-tile';
import { ErrorBanner } from '../ui/banner';
import { MenuRow } from '../ui/card';
import { Presence } from '../ui/presence';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

const PERIOD_ICONS = { eightHours: Clock, week: CalendarDays, always: BellOff };

/** The content of a Sheet that mutes `conversation` for the selected period. */
export function MuteForm({ conversation, onClose }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const muting = useAsyncAction(async (durationMs) => {
    await muteConversation(context, conversation.id, durationMs);
    onClose();
  });
  return (
    <>
      <Text color="text-muted">{t('mute.description')}</Text>
      <ErrorBanner error={muting.error} />
      <View className="-mx-4">
        {Object.entries(MUTE_DURATIONS_MS).map(([period, durationMs]) => (
          <MenuRow
            key={period}
            icon={PERIOD_ICONS[period]}
            label={t(`mute.periods.${period}`)}
            onPress={() => muting.run(durationMs)}
          />
        ))}
      </View>
    </>
  );
}

export function MuteTile({ conversation }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const isMuted = useIsMuted(conversation);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unmuting = useAsyncAction(() => unmuteConversation(context, conversation.id));
  const closeSheet = () => setIsSheetOpen(false);
  const name = getConversationName(conversation);
  return (
    <>
      <ActionTile
        icon={isMuted ? Bell : BellOff}
        label={t(isMuted ? 'mute.unmute' : 'mute.mute')}
        onPress={isMuted ? unmuting.run : () => setIsSheetOpen(true)}
      />
      <Presence>
        {isSheetOpen && (
          <Sheet title={t('mute.title', { name })} onClose={closeSheet}>
            <MuteForm conversation={conversation} onClose={closeSheet} />
          </Sheet>
        )}
      </Presence>
      <Presence>
        {unmuting.error && (
          <Sheet title={t('mute.unmute')} onClose={unmuting.clearError}>
            <ErrorBanner error={unmuting.error} />
          </Sheet>
        )}
      </Presence>
    </>
  );
}

/** Says when a temporary mute expires, and otherwise renders nothing. */
export function MuteExpiry({ conversation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isMuted = useIsMuted(conversation);
  if (!isMuted || conversation.mutedUntil === MAX_MUTED_UNTIL) return null;
  return (
    <Text variant="small" color="text-muted" className="text-center">
      {t('mute.until', { time: formatDateTime(conversation.mutedUntil) })}
    </Text>
  );
}
