import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/use-format';
import { useSetting } from '../../hooks/use-setting';
import { SegmentedControl } from '../ui/segmented-control';
import { SwitchRow } from '../ui/switch';

const SIZE_LIMITS = [50_000, 100_000, 1_000_000];

/** One network's switch and size limit, stored in the settings `enabledKey` and `maxBytesKey`. */
export function AutoDownloadRule({ icon, label, enabledKey, maxBytesKey }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.autoDownload' });
  const { formatBytes } = useFormat();
  const [isEnabled, setIsEnabled] = useSetting(enabledKey);
  const [maxBytes, setMaxBytes] = useSetting(maxBytesKey);
  const limitText = maxBytes === null ? t('unlimited') : t('upTo', { size: formatBytes(maxBytes) });
  const options = [
    ...SIZE_LIMITS.map((value) => ({ value, label: formatBytes(value) })),
    { value: null, label: t('anySize') },
  ];
  return (
    <>
      <SwitchRow
        icon={icon}
        label={label}
        description={isEnabled ? limitText : t('disabled')}
        isOn={isEnabled}
        onChange={setIsEnabled}
      />
      {isEnabled && (
        <SegmentedControl
          label={label}
          options={options}
          value={maxBytes}
          onChange={setMaxBytes}
          className="mx-4 mb-4 mt-1"
        />
      )}
    </>
  );
}
