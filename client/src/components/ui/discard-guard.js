import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Presence } from './presence';
import { ConfirmSheet } from './sheet';

/** While mounted, asks before a navigation action closes the screen. `keyPrefix` names its texts. */
export function DiscardGuard({ keyPrefix }) {
  const { t } = useTranslation(undefined, { keyPrefix });
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));
  return (
    <Presence>
      {pendingAction && (
        <ConfirmSheet
          title={t('title')}
          description={t('description')}
          confirmLabel={t('confirm')}
          onConfirm={() => navigation.dispatch(pendingAction)}
          onClose={() => setPendingAction(null)}
        />
      )}
    </Presence>
  );
}
