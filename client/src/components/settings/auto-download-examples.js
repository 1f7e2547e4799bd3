import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SettingsSection } from './settings-page';
import { VOICE_NOTE_BYTES_PER_SECOND } from '../../constants/data-costs';
import { getMaxAutoDownloadBytes } from '../../media/auto-download';
import { QUALITY_LEVELS, TYPICAL_PHOTO_BYTES } from '../../media/quality';
import { MenuRow } from '../ui/card';
import { DataChip } from '../ui/data-chip';

const METERED_NETWORK = { isExpensive: true };
const EXAMPLES = [
  { kind: 'voice', icon: Mic, byteCount: 20 * VOICE_NOTE_BYTES_PER_SECOND },
  { kind: 'image', icon: ImageIcon, byteCount: TYPICAL_PHOTO_BYTES.dataSaver },
  { kind: 'video', icon: Video, byteCount: (60 * QUALITY_LEVELS.dataSaver.bitsPerSecond) / 8 },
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
