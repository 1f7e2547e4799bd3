import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '../../../../src/components/groups/member-picker';
import { ErrorBanner } from '../../../../src/components/ui/banner';
import { Button } from '../../../../src/components/ui/button';
import { useAsyncAction } from '../../../../src/hooks/use-async-action';
import { useGroupMembers } from '../../../../src/hooks/use-group-members';
import { useMemberSelection } from '../../../../src/hooks/use-member-selection';
import { useAccountContext } from '../../../../src/hooks/use-runtime';
import { addMembers } from '../../../../src/messaging/groups/actions';

export default function AddMembersScreen() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { conversationId } = useLocalSearchParams();
  const { members = [], error } = useGroupMembers(conversationId);
  const selection = useMemberSelection(members.map((member) => member.userId));

  const submitMembers = useAsyncAction(async () => {
    await addMembers(context, conversationId, selection.selectedIds);
    router.dismissTo(`/chats/${conversationId}/group-info`);
  });

  return (
    <MemberPicker title={t('groups.addMembers')} selection={selection}>
      <ErrorBanner error={error ?? submitMembers.error} />
      <Button
        label={t('groups.addToGroup')}
        disabled={selection.selectedIds.length === 0}
        isLoading={submitMembers.isPending}
        onPress={submitMembers.run}
      />
    </MemberPicker>
  );
}
