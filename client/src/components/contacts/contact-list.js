import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRow } from './contact-row';
import { InviteButton } from './invite-button';
import { filterContacts, sortContactsByName } from '../../contacts/contact-search';
import { getContactName } from '../../contacts/names';
import { VerificationTag } from '../privacy/verification-tag';
import { ListNote, SectionLabel } from '../ui/list-labels';
import { Spinner } from '../ui/spinner';

function convertToInvitee({ id, name, candidates }) {
  return { userId: id, addressBookName: name, phoneE164: candidates[0] };
}

function buildSection(type, label, contacts) {
  if (contacts.length === 0) return [];
  return [
    { type: 'label', key: type, label, count: contacts.length },
    ...contacts.map((contact) => ({ type, key: contact.userId, contact })),
  ];
}

/** The matches of useAddressBook for `query`: contacts on Pipit, then people to invite. */
export function ContactList({ addressBook, query, header, onSelect }) {
  const { t } = useTranslation();
  const { status, contacts, unmatchedEntries } = addressBook;
  const members = useMemo(() => sortContactsByName(contacts), [contacts]);
  const invitees = useMemo(
    () => sortContactsByName(unmatchedEntries.map(convertToInvitee)),
    [unmatchedEntries],
  );
  const rows = [
    ...buildSection('member', t('newChat.onPipit'), filterContacts(members, query)),
    ...buildSection('invitee', t('newChat.notOnPipit'), filterContacts(invitees, query)),
  ];

  function renderRow({ item: { type, label, count, contact } }) {
    if (type === 'label') return <SectionLabel label={label} detail={count} />;
    if (type === 'member') {
      return (
        <ContactRow
          contact={contact}
          onPress={() => onSelect(contact)}
          tag={contact.verifiedKey ? <VerificationTag contact={contact} /> : null}
        />
      );
    }
    return (
      <ContactRow contact={contact}>
        <InviteButton isCompact name={getContactName(contact)} />
      </ContactRow>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          {status === 'ready' && query === '' && members.length === 0 && (
            <ListNote text={t('newChat.noContacts')} />
          )}
          {query !== '' && rows.length === 0 && (
            <ListNote text={t('common.noResults', { query })} />
          )}
        </>
      }
      ListFooterComponent={status === 'loading' ? <Spinner className="py-8" /> : null}
    />
  );
}
