import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting } from '../../hooks/use-setting';
import { Button } from '../ui/button';
import { MenuRow } from '../ui/card';
import { Presence } from '../ui/presence';
import { SegmentedControl } from '../ui/segmented-control';
import { Sheet } from '../ui/sheet';

const APPEARANCES = ['system', 'light', 'dark'];

export function AppearanceRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.appearance' });
  const [appearance, setAppearance] = useSetting('appearance');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <MenuRow
        hasChevron
        icon={Moon}
        label={t('title')}
        value={t(appearance)}
        onPress={() => setIsOpen(true)}
      />
      <Presence>
        {isOpen && (
          <Sheet title={t('title')} onClose={closeSheet}>
            <SegmentedControl
              label={t('title')}
              options={APPEARANCES.map((value) => ({ value, label: t(value) }))}
              value={appearance}
              onChange={setAppearance}
            />
            <Button variant="text" label={t('done')} onPress={closeSheet} />
          </Sheet>
        )}
      </Presence>
    </>
  );
}
