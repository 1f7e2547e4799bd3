import { useTranslation } from 'react-i18next';

import { ContactRow } from '../contacts/contact-row';
import { CheckMark } from '../ui/check-mark';
import { Tag } from '../ui/tag';

/** A contact that can be selected, unless it `isMember` already. */
export function CandidateRow({ contact, isMember, isSelected, onToggle }) {
  const { t } = useTranslation();
  if (isMember) {
    return <ContactRow contact={contact} tag={<Tag label={t('groups.picker.member')} />} />;
  }
  return (
    <ContactRow
      contact={contact}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(contact.userId)}
    >
      <CheckMark isChecked={isSelected} />
    </ContactRow>
  );
}
