import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CandidateRow } from './candidate-row';
import { NumberLookupRows } from './number-lookup-rows';
import { SelectedMembers } from './selected-members';
import { filterContacts, sortContactsByName } from '../../contacts/contact-search';
import { isTrustedContact } from '../../contacts/strangers';
import { listContacts } from '../../db/contacts';
import { useAddressBook } from '../../hooks/use-address-book';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useAdapters } from '../../hooks/use-runtime';
import { Banner, ErrorBanner } from '../ui/banner';
import { Header } from '../ui/header';
import { ListNote } from '../ui/list-labels';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

const CONTACT_TABLES = ['contacts'];

async function listSortedContacts(db) {
  return sortContactsByName(await listContacts(db));
}

function AddressBookStatus({ addressBook: { status, error, retry }, isEmpty }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  if (status === 'denied') {
    return (
      <Banner
        tone="info"
        title={t('permissions.contacts.title')}
        message={t('groups.picker.contactsDenied')}
        action={{ label: t('permissions.openSettings'), onPress: system.openSettings }}
        className="mx-4 my-2"
      />
    );
  }
  if (status === 'error') {
    const action = { label: t('common.retry'), onPress: retry };
    return <ErrorBanner error={error} action={action} className="mx-4 my-2" />;
  }
  return status === 'ready' && isEmpty && <ListNote text={t('groups.picker.noContacts')} />;
}

/**
 * A screen that fills `selection`, a result of useMemberSelection, from the user's contacts or a
 * typed number. `children` are its footer.
 */
export function MemberPicker({ title, selection, children }) {
  const { t } = useTranslation();
  const addressBook = useAddressBook();
  const [query, setQuery] = useState('');
  const { memberIds, selectedIds, capacity, toggleUser, selectUser } = selection;
  const contacts = useLiveQuery(listSortedContacts, CONTACT_TABLES).data ?? [];
  const contactsById = new Map(contacts.map((contact) => [contact.userId, contact]));
  const chosenIds = new Set([...memberIds, ...selectedIds]);
  const isSearching = query.trim() !== '';
  const candidates = filterContacts(contacts, query).filter(
    (contact) => isTrustedContact(contact) || (isSearching && chosenIds.has(contact.userId)),
  );
  const isEmpty = candidates.length === 0;
  const selectedCount = selectedIds.length;
  const countText = useIsNarrowScreen()
    ? t('groups.info.memberCount', { memberCount: selectedCount, capacity })
    : t('groups.picker.selectedCount', { selectedCount, capacity });

  function selectFoundUser(userId) {
    selectUser(userId);
    setQuery('');
  }

  return (
    <Screen>
      <Header title={title}>
        <Text aria-live="polite" variant="small" color="text-muted" className="pe-2.5">
          {countText}
        </Text>
      </Header>
      <SearchField label={t('newChat.search')} value={query} onChangeText={setQuery} />
      <View className="flex-1 overflow-hidden">
        <SelectedMembers
          contacts={selectedIds.flatMap((userId) => contactsById.get(userId) ?? [])}
          onDeselect={toggleUser}
        />
        <FlashList
          data={candidates}
          keyExtractor={(contact) => contact.userId}
          renderItem={({ item: contact }) => (
            <CandidateRow
              contact={contact}
              isMember={memberIds.includes(contact.userId)}
              isSelected={selectedIds.includes(contact.userId)}
              onToggle={toggleUser}
            />
          )}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {!isSearching && <AddressBookStatus addressBook={addressBook} isEmpty={isEmpty} />}
              {isSearching && isEmpty && (
                <NumberLookupRows query={query} onFound={selectFoundUser} />
              )}
            </>
          }
          ListFooterComponent={
            addressBook.status === 'loading' ? <Spinner className="py-8" /> : null
          }
        />
      </View>
      <View className="gap-3 border-t border-border px-4 pb-4 pt-3">
        <ErrorBanner error={selection.error} />
        {children}
      </View>
    </Screen>
  );
}
