import Clock from 'lucide-react-native/icons/clock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { SettingsNote, SettingsSection } from '../settings/settings-page';
import { Banner } from '../ui/banner';
import { SwitchRow } from '../ui/switch';

/** The "Stay connected" setting where the system has it, and a warning if messages will be late. */
export function BackgroundDelivery() {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications' });
  const { foregroundService, push } = useAdapters();
  const [stayConnected, setStayConnected] = useSetting('stayConnected');
  const isReachable = Boolean(push) || (foregroundService.isSupported && stayConnected);
  return (
    <>
      {foregroundService.isSupported && (
        <>
          <SettingsSection label={t('background')}>
            <SwitchRow
              icon={RadioTower}
              label={t('stayConnected')}
              description={t('stayConnectedDescription')}
              isOn={stayConnected}
              onChange={setStayConnected}
            />
          </SettingsSection>
          <SettingsNote text={t('stayConnectedNote')} />
        </>
      )}
      <Banner
        isVisible={!isReachable}
        tone="warning"
        icon={Clock}
        title={t('delayTitle')}
        message={t('delayMessage')}
      />
    </>
  );
}
