import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SettingsSection } from './settings-page';
import {
  DATA_SAVER_PHOTO_BYTES,
  DATA_SAVER_VIDEO_BYTES_PER_SECOND,
  VOICE_NOTE_BYTES_PER_SECOND,
} from '../../constants/data-costs';
import { getMaxAutoDownloadBytes } from '../../media/auto-download';
import { MenuRow } from '../ui/card';
import { DataChip } from '../ui/data-chip';

const METERED_NETWORK = { isExpensive: true };
const EXAMPLES = [
  { kind: 'voice', icon: Mic, byteCount: 20 * VOICE_NOTE_BYTES_PER_SECOND },
  { kind: 'image', icon: ImageIcon, byteCount: DATA_SAVER_PHOTO_BYTES },
  { kind: 'video', icon: Video, byteCount: 60 * DATA_SAVER_VIDEO_BYTES_PER_SECOND },
];

/** Applies the mobile-data rule to typical attachments. */
export function AutoDownloadExamples() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.autoDownload' });
  const maxBytes = useSelector((state) => getMaxAutoDownloadBytes(METERED_NETWORK, state.settings));
  return (
    <SettingsSection label={t('examplesTitle')}>
      {EXAMPLES.map(({ kind, icon, byteCount }) => (
        <MenuRow
          key={kind}
          icon={icon}
          label={t(`examples.${kind}`)}
          description={t(byteCount <= maxBytes ? 'automatic' : 'manual')}
        >
          <DataChip isEstimate kind="download" byteCount={byteCount} />
        </MenuRow>
      ))}
    </SettingsSection>
  );
}
