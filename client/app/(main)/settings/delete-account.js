import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  SettingsNote,
  SettingsPage,
  SettingsSection,
} from '../../../src/components/settings/settings-page';
import { UndeliveredWarning } from '../../../src/components/settings/undelivered-warning';
import { ErrorBanner } from '../../../src/components/ui/banner';
import { Button } from '../../../src/components/ui/button';
import { MenuRow } from '../../../src/components/ui/card';
import { Presence } from '../../../src/components/ui/presence';
import { ConfirmSheet } from '../../../src/components/ui/sheet';
import { useAsyncAction } from '../../../src/hooks/use-async-action';
import { useAccount, useAccountContext } from '../../../src/hooks/use-runtime';
import { formatPhoneNumber } from '../../../src/utils/phone-number';

const ERASED_DATA_ICONS = {
  profile: UserRound,
  history: MessageCircle,
  uploads: Paperclip,
  groups: UsersRound,
  credit: Wallet,
};

export default function DeleteAccountScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deleteAccount' });
  const account = useAccount();
  const { identity } = useAccountContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useAsyncAction(() => account.deleteAccount());

  // A running deletion cannot be cancelled.
  function closeSheet() {
    if (deleteAccount.isPending) return;
    deleteAccount.clearError();
    setIsConfirming(false);
  }

  return (
    <SettingsPage title={t('title')}>
      <SettingsSection label={t('erased')}>
        {Object.entries(ERASED_DATA_ICONS).map(([key, icon]) => (
          <MenuRow
            key={key}
            icon={icon}
            label={t(`${key}.label`)}
            description={t(`${key}.description`)}
          />
        ))}
      </SettingsSection>
      <SettingsNote text={t('retained')} />
      <Button
        variant="destructive"
        className="mt-auto"
        label={t('start')}
        onPress={() => setIsConfirming(true)}
      />
      <Presence>
        {isConfirming && (
          <ConfirmSheet
            title={t('confirmTitle')}
            description={t('confirmDescription', { number: formatPhoneNumber(identity.phoneE164) })}
            confirmLabel={t('confirm')}
            isLoading={deleteAccount.isPending}
            onConfirm={deleteAccount.run}
            onClose={closeSheet}
          >
            <UndeliveredWarning />
            <ErrorBanner error={deleteAccount.error} />
          </ConfirmSheet>
        )}
      </Presence>
    </SettingsPage>
  );
}
