import { useTranslation } from 'react-i18next';

import { unblockContact } from '../../contacts/blocking';
import { getContactName } from '../../contacts/names';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Presence } from '../ui/presence';
import { Sheet } from '../ui/sheet';

export function UnblockButton({ contact }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const unblock = useAsyncAction(() => unblockContact(context, contact.userId));
  const title = t('blocking.unblockName', { name: getContactName(contact) });
  return (
    <>
      <Button
        isCompact
        variant="tonal"
        label={t('blocking.unblock')}
        aria-label={title}
        onPress={unblock.run}
      />
      <Presence>
        {unblock.error && (
          <Sheet title={title} onClose={unblock.clearError}>
            <ErrorBanner error={unblock.error} />
          </Sheet>
        )}
      </Presence>
    </>
  );
}
