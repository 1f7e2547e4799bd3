import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { acceptContact } from '../../db/contacts';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { formatPhoneNumber, getPhoneNumberCandidates } from '../../utils/phone-number';
import { ActionRow } from '../contacts/contact-row';
import { Banner, ErrorBanner } from '../ui/banner';
import { ListNote } from '../ui/list-labels';
import { Spinner } from '../ui/spinner';

/** For a `query` that matches no contact, offers to look up each number that it can mean. */
export function NumberLookupRows({ query, onFound }) {
  const { t } = useTranslation();
  const { database, directory, identity } = useAccountContext();
  const [unregisteredNumber, setUnregisteredNumber] = useState(null);
  const numbers = getPhoneNumberCandidates(query, identity.phoneE164).filter(
    (number) => number !== identity.phoneE164,
  );

  const lookUpNumber = useAsyncAction(async (number) => {
    const userId = await directory.findUserId(number);
    if (!userId) {
      setUnregisteredNumber(number);
      return;
    }
    await acceptContact(database, userId);
    onFound(userId);
  });

  if (numbers.length === 0) return <ListNote text={t('common.noResults', { query })} />;
  return (
    <>
      {numbers.map((number) => (
        <ActionRow
          key={number}
          icon={UserRoundPlus}
          label={t('groups.picker.addNumber', { number: formatPhoneNumber(number) })}
          onPress={() => lookUpNumber.run(number)}
        />
      ))}
      {lookUpNumber.isPending && <Spinner className="py-4" />}
      <ErrorBanner error={lookUpNumber.error} className="mx-4" />
      <Banner
        isVisible={numbers.includes(unregisteredNumber)}
        tone="info"
        message={t('newChat.notRegistered', {
          number: formatPhoneNumber(unregisteredNumber ?? ''),
        })}
        className="mx-4"
      />
    </>
  );
}
