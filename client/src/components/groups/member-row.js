import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMemberName } from './member-name';
import { ContactRow } from '../contacts/contact-row';
import { IconButton } from '../ui/icon-button';
import { Tag } from '../ui/tag';

/** One slice of the members card, which is too long to render as a single view. */
export function MemberRow({ member, isFirst, isLast, onOpenMenu }) {
  const { t } = useTranslation();
  const name = member.isOwnUser ? t('groups.info.you') : getMemberName(t, member);
  const topEdge = isFirst ? 'rounded-t-card border-t' : '';
  const bottomEdge = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View
      testID="member"
      className={`mx-4 border-x border-card-border bg-surface ${topEdge} ${bottomEdge}`}
    >
      {!isFirst && <View className="ms-[72px] h-px bg-border" />}
      <ContactRow
        contact={member}
        label={name}
        tag={member.role === 'admin' && <Tag tone="primary" label={t('groups.info.admin')} />}
      >
        <View className="-mx-3 w-11">
          {!member.isOwnUser && (
            <IconButton
              icon={EllipsisVertical}
              size={20}
              color="text-muted"
              label={t('groups.info.memberMenu', { name })}
              onPress={onOpenMenu}
            />
          )}
        </View>
      </ContactRow>
    </View>
  );
}
