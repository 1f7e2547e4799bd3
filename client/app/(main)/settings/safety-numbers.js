import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContactRow } from '../../../src/components/contacts/contact-row';
import { StoredContactList } from '../../../src/components/privacy/stored-contact-list';
import { VerificationTag } from '../../../src/components/privacy/verification-tag';
import { Button } from '../../../src/components/ui/button';
import { EmptyState } from '../../../src/components/ui/empty-state';
import { Header } from '../../../src/components/ui/header';
import { Screen } from '../../../src/components/ui/screen';
import { useVerifiableContacts } from '../../../src/hooks/use-stored-contacts';

export default function SafetyNumbersScreen() {
  const { t } = useTranslation();
  const verifiableContacts = useVerifiableContacts();
  return (
    <Screen>
      <Header title={t('safetyNumber.listTitle')} />
      <StoredContactList
        result={verifiableContacts}
        description={t('safetyNumber.listDescription')}
        emptyState={
          <EmptyState
            sticker="cool"
            title={t('safetyNumber.emptyTitle')}
            description={t('safetyNumber.emptyDescription')}
          >
            <Button label={t('chats.startChat')} onPress={() => router.navigate('/new-chat')} />
          </EmptyState>
        }
        renderContact={(contact) => (
          <ContactRow
            contact={contact}
            onPress={() => router.navigate(`/safety-number/${contact.userId}`)}
            tag={<VerificationTag contact={contact} />}
          />
        )}
      />
    </Screen>
  );
}
