import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactRow } from '../contacts/contact-row';
import { Icon } from '../ui/icon';
import { Tag } from '../ui/tag';

/** A contact that can be selected, unless it `isMember` already. */
export function CandidateRow({ contact, isMember, isSelected, onToggle }) {
  const { t } = useTranslation();
  if (isMember) {
    return (
      <ContactRow contact={contact}>
        <Tag label={t('groups.picker.member')} />
      </ContactRow>
    );
  }
  const fill = isSelected ? 'border-primary bg-primary' : 'border-outline bg-transparent';
  return (
    <ContactRow
      contact={contact}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(contact.userId)}
    >
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px] ${fill}`}
      >
        {isSelected && <Icon as={Check} color="on-primary" size={14} strokeWidth={3} />}
      </View>
    </ContactRow>
  );
}
