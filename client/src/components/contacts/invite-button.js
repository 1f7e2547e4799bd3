import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/use-runtime';
import { Button } from '../ui/button';

export function InviteButton({ name, isCompact }) {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return (
    <Button
      variant="tonal"
      isCompact={isCompact}
      label={t('newChat.invite')}
      aria-label={t('newChat.inviteName', { name })}
      onPress={() => system.shareText(t('newChat.inviteText'))}
    />
  );
}
