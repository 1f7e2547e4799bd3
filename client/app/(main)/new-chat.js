import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Grip from 'lucide-react-native/icons/grip';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactList } from '../../src/components/contacts/contact-list';
import { ActionRow } from '../../src/components/contacts/contact-row';
import { ErrorBanner } from '../../src/components/ui/banner';
import { Header } from '../../src/components/ui/header';
import { IconButton } from '../../src/components/ui/icon-button';
import { PermissionDenied } from '../../src/components/ui/permission-denied';
import { Screen } from '../../src/components/ui/screen';
import { SearchField } from '../../src/components/ui/search-field';
import { useAddressBook } from '../../src/hooks/use-address-book';

function NewChatActions() {
  const { t } = useTranslation();
  return (
    <>
      <ActionRow
        icon={UsersRound}
        label={t('groups.newGroup')}
        onPress={() => router.navigate('/new-group')}
      />
      <ActionRow
        icon={Grip}
        label={t('newChat.typeNumber')}
        onPress={() => router.navigate('/type-number')}
      />
    </>
  );
}

export default function NewChatScreen() {
  const { t } = useTranslation();
  const addressBook = useAddressBook();
  const [query, setQuery] = useState('');
  return (
    <Screen>
      <Header title={t('newChat.title')}>
        {addressBook.status === 'ready' && (
          <IconButton
            icon={RefreshCw}
            size={20}
            label={t('newChat.refresh')}
            onPress={addressBook.refresh}
          />
        )}
      </Header>
      {addressBook.status === 'denied' ? (
        <>
          <NewChatActions />
          <PermissionDenied permission="contacts" icon={BookUser} />
        </>
      ) : (
        <>
          <SearchField label={t('newChat.search')} value={query} onChangeText={setQuery} />
          <ErrorBanner
            error={addressBook.error}
            action={{ label: t('common.retry'), onPress: addressBook.retry }}
            className="mx-4 mb-2"
          />
          <ContactList
            addressBook={addressBook}
            query={query}
            header={<NewChatActions />}
            onSelect={(contact) => router.replace(`/chats/${contact.userId}`)}
          />
        </>
      )}
    </Screen>
  );
}
