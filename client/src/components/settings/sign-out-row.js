import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UndeliveredWarning } from './undelivered-warning';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccount } from '../../hooks/use-runtime';
import { MenuRow } from '../ui/card';
import { Presence } from '../ui/presence';
import { ConfirmSheet } from '../ui/sheet';

export function SignOutRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.signOut' });
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const signOut = useAsyncAction(() => account.signOut());
  return (
    <>
      <MenuRow isDestructive icon={LogOut} label={t('label')} onPress={() => setIsOpen(true)} />
      <Presence>
        {(isOpen || signOut.isPending) && (
          <ConfirmSheet
            title={t('title')}
            description={t('description')}
            confirmLabel={t('confirm')}
            isLoading={signOut.isPending}
            onConfirm={signOut.run}
            onClose={() => setIsOpen(false)}
          >
            <UndeliveredWarning />
          </ConfirmSheet>
        )}
      </Presence>
    </>
  );
}
