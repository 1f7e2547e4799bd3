import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '../../src/components/groups/member-picker';
import { ErrorBanner } from '../../src/components/ui/banner';
import { Button } from '../../src/components/ui/button';
import { DiscardGuard } from '../../src/components/ui/discard-guard';
import { NameField } from '../../src/components/ui/name-field';
import { useAsyncAction } from '../../src/hooks/use-async-action';
import { useGroupTitleInput } from '../../src/hooks/use-group-title-input';
import { useMemberSelection } from '../../src/hooks/use-member-selection';
import { useAccountContext } from '../../src/hooks/use-runtime';
import { createGroup } from '../../src/messaging/groups/actions';
import { generateGroupId } from '../../src/messaging/groups/group-state';

export default function NewGroupScreen() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const [groupId] = useState(generateGroupId);
  const [isCreated, setIsCreated] = useState(false);
  const selection = useMemberSelection([context.identity.userId]);
  const input = useGroupTitleInput();
  const memberIds = selection.selectedIds;
  const hasUnsavedInput = !isCreated && (memberIds.length > 0 || input.title !== '');

  const submitGroup = useAsyncAction(async () => {
    if (!input.validateTitle()) return;
    await createGroup(context, { groupId, title: input.title, memberIds });
    setIsCreated(true);
  });

  // In an effect, so that DiscardGuard has unmounted first.
  useEffect(() => {
    if (!isCreated) return;
    router.dismissTo('/');
    router.push(`/chats/${groupId}`);
  }, [isCreated, groupId]);

  return (
    <MemberPicker title={t('groups.newGroup')} selection={selection}>
      <NameField {...input.fieldProps} />
      <ErrorBanner error={submitGroup.error} />
      <Button
        label={t('groups.create')}
        disabled={memberIds.length === 0}
        isLoading={submitGroup.isPending}
        onPress={submitGroup.run}
      />
      {hasUnsavedInput && <DiscardGuard keyPrefix="groups.discard" />}
    </MemberPicker>
  );
}
