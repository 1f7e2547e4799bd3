import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PendingChangeBanners, SecondAdminBanner } from './group-banners';
import { GroupSummary } from './group-summary';
import { LeaveGroupCard } from './leave-group-card';
import { MemberRow } from './member-row';
import { MemberSheet } from './member-sheet';
import { useGroupMembers } from '../../hooks/use-group-members';
import { MAX_GROUP_MEMBERS } from '../../messaging/groups/constants';
import { QueryFallback } from '../app/query-fallback';
import { SectionLabel } from '../ui/list-labels';
import { Presence } from '../ui/presence';

/** The body of Group info for a current member. */
export function GroupInfo({ conversation }) {
  const { t } = useTranslation();
  const { members, error, retry } = useGroupMembers(conversation.id);
  const [menuUserId, setMenuUserId] = useState(null);
  if (!members) return <QueryFallback error={error} onRetry={retry} />;
  const menuMember = members.find(({ userId }) => userId === menuUserId);
  const memberCount = members.length;
  return (
    <>
      <FlashList
        data={members}
        keyExtractor={(member) => member.userId}
        renderItem={({ item: member, index }) => (
          <MemberRow
            member={member}
            isFirst={index === 0}
            isLast={index === memberCount - 1}
            onOpenMenu={() => setMenuUserId(member.userId)}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <View className="gap-3 px-4">
              <GroupSummary conversation={conversation} />
              <PendingChangeBanners groupId={conversation.id} />
              <SecondAdminBanner conversation={conversation} members={members} />
            </View>
            <SectionLabel
              label={t('groups.info.members')}
              detail={t('groups.info.memberCount', { memberCount, capacity: MAX_GROUP_MEMBERS })}
            />
          </>
        }
        ListFooterComponent={<LeaveGroupCard conversation={conversation} members={members} />}
      />
      <Presence>
        {menuMember && (
          <MemberSheet
            conversation={conversation}
            member={menuMember}
            onClose={() => setMenuUserId(null)}
          />
        )}
      </Presence>
    </>
  );
}
