import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePendingChange, listPendingChanges } from '../../db/pending-group-changes';
import { useLiveQuery } from '../../hooks/use-live-query';
import { useAccountContext } from '../../hooks/use-runtime';
import { listAdminIds } from '../../messaging/groups/group-state';
import { Banner, ErrorBanner } from '../ui/banner';

const PENDING_CHANGE_TABLES = ['pendingGroupChanges'];
const MAX_SINGLE_ADMIN_MEMBERS = 16;

/** Reports the user's changes that wait for another admin's, and those that were refused since. */
export function PendingChangeBanners({ groupId }) {
  const { t } = useTranslation();
  const { database, tasks } = useAccountContext();
  const query = useCallback((db) => listPendingChanges(db, groupId), [groupId]);
  const changes = useLiveQuery(query, PENDING_CHANGE_TABLES).data ?? [];
  const refusedChange = changes.find(({ errorCode }) => errorCode);
  const dismissRefusal = () => tasks.run(() => deletePendingChange(database, refusedChange.id));
  return (
    <>
      <Banner
        isVisible={changes.some(({ change, errorCode }) => !change.purpose && !errorCode)}
        tone="warning"
        icon={Hourglass}
        message={t('groups.info.changePending')}
      />
      <ErrorBanner
        error={refusedChange && { code: refusedChange.errorCode }}
        action={{ label: t('common.gotIt'), onPress: dismissRefusal }}
      />
    </>
  );
}

export function SecondAdminBanner({ conversation, members }) {
  const { t } = useTranslation();
  const hasSingleAdmin = listAdminIds({ members }).length === 1;
  return (
    <Banner
      isVisible={hasSingleAdmin && members.length > MAX_SINGLE_ADMIN_MEMBERS}
      tone="info"
      icon={ShieldPlus}
      message={t(`groups.info.secondAdmin.${conversation.ownRole}`)}
    />
  );
}
