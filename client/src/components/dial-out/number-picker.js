import { FlashList } from '@shopify/flash-list';
import BookUser from 'lucide-react-native/icons/book-user';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterContacts, sortContactsByName } from '../../contacts/contact-search';
import { usePermission } from '../../hooks/use-permission';
import { useRequest } from '../../hooks/use-request';
import { useAdapters } from '../../hooks/use-runtime';
import { normalizeDigits } from '../../utils/text';
import { ContactRow } from '../contacts/contact-row';
import { ErrorBanner } from '../ui/banner';
import { BackButton, Header } from '../ui/header';
import { ListNote } from '../ui/list-labels';
import { PermissionDenied } from '../ui/permission-denied';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { Spinner } from '../ui/spinner';
import { ThemedModal } from '../ui/themed-modal';

/** Returns a ContactRow's `contact` for each saved number. Only the chosen one is ever parsed. */
async function listSavedNumbers(addressBook) {
  const contacts = (await addressBook.listEntries()).flatMap(({ id, name, phoneNumbers }) =>
    [...new Set(phoneNumbers)].map((savedNumber) => ({
      userId: id,
      addressBookName: name,
      phoneE164: normalizeDigits(savedNumber).replace(/[\s().-]/g, ''),
      savedNumber,
    })),
  );
  return sortContactsByName(contacts);
}

function NumberList({ query, onChangeQuery, onSelect }) {
  const { t } = useTranslation();
  const { addressBook } = useAdapters();
  const request = useCallback(() => listSavedNumbers(addressBook), [addressBook]);
  const { value: contacts, error, retry } = useRequest(request);
  if (error) {
    const action = { label: t('common.retry'), onPress: retry };
    return <ErrorBanner error={error} action={action} className="mx-4" />;
  }
  if (!contacts) return <Spinner className="py-8" />;
  const emptyText = query ? t('common.noResults', { query }) : t('dialOut.noContacts');
  return (
    <>
      <SearchField label={t('newChat.search')} value={query} onChangeText={onChangeQuery} />
      <FlashList
        data={filterContacts(contacts, query)}
        keyExtractor={({ userId, savedNumber }) => `${userId} ${savedNumber}`}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<ListNote text={emptyText} />}
        renderItem={({ item }) => (
          <ContactRow contact={item} onPress={() => onSelect(item.savedNumber)} />
        )}
      />
    </>
  );
}

/** Lists every number in the address book. `onSelect` receives one as it was saved. */
export function NumberPicker({ onSelect, onClose }) {
  const { t } = useTranslation();
  const { addressBook } = useAdapters();
  const [query, setQuery] = useState('');
  const permission = useMemo(
    () => ({
      get: async () => ({ granted: await addressBook.hasPermission() }),
      request: async () => ({ granted: await addressBook.requestPermission() }),
    }),
    [addressBook],
  );
  const permissionStatus = usePermission(permission);
  return (
    <ThemedModal animationType="slide" aria-label={t('dialOut.chooseContact')} onClose={onClose}>
      <Screen>
        <Header title={t('dialOut.chooseContact')} leading={<BackButton onPress={onClose} />} />
        {permissionStatus === 'granted' && (
          <NumberList query={query} onChangeQuery={setQuery} onSelect={onSelect} />
        )}
        {permissionStatus === 'denied' && (
          <PermissionDenied permission="dialOutContacts" icon={BookUser} />
        )}
      </Screen>
    </ThemedModal>
  );
}
