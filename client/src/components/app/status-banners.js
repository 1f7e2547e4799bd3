import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../ui/banner';

/** Explains why messages are not moving: no link, or no storage. */
export function StatusBanners({ className }) {
  const { t } = useTranslation();
  const { connection, hasStorageError } = useSelector((state) => state.status);
  return (
    <>
      <Banner
        isVisible={connection === 'offline'}
        tone="warning"
        icon={CloudOff}
        message={t('status.offline')}
        className={className}
      />
      <Banner
        isVisible={hasStorageError}
        tone="error"
        icon={HardDrive}
        message={t('errors.storage')}
        className={className}
      />
    </>
  );
}
