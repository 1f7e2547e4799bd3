import { useTranslation } from 'react-i18next';

import { ContactRow } from '../../../src/components/contacts/contact-row';
import { StoredContactList } from '../../../src/components/privacy/stored-contact-list';
import { UnblockButton } from '../../../src/components/privacy/unblock-button';
import { EmptyState } from '../../../src/components/ui/empty-state';
import { Header } from '../../../src/components/ui/header';
import { Screen } from '../../../src/components/ui/screen';
import { useBlockedContacts } from '../../../src/hooks/use-stored-contacts';

export default function BlockedScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'blocking' });
  const blockedContacts = useBlockedContacts();
  return (
    <Screen>
      <Header title={t('listTitle')} />
      <StoredContactList
        result={blockedContacts}
        description={t('description')}
        emptyState={
          <EmptyState sticker="happy" title={t('emptyTitle')} description={t('emptyDescription')} />
        }
        renderContact={(contact) => (
          <ContactRow contact={contact}>
            <UnblockButton contact={contact} />
          </ContactRow>
        )}
      />
    </Screen>
  );
}
