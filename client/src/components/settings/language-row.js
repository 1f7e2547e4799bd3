import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSetting } from '../../hooks/use-setting';
import { LANGUAGE_NAMES } from '../../lang/languages';
import { MenuRow } from '../ui/card';
import { Icon } from '../ui/icon';
import { Presence } from '../ui/presence';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function LanguageOption({ label, isSelected, onPress }) {
  const fill = isSelected ? 'bg-primary-container' : 'bg-surface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl px-4 ${fill}`}
      onPress={onPress}
    >
      <Text weight="500" color={isSelected ? 'on-primary-container' : 'text'} className="flex-1">
        {label}
      </Text>
      {isSelected && <Icon as={Check} color="on-primary-container" size={20} />}
    </Touchable>
  );
}

export function LanguageRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.language' });
  const [language, setLanguage] = useSetting('language');
  const [isOpen, setIsOpen] = useState(false);
  const labels = { system: t('system'), ...LANGUAGE_NAMES };

  function selectLanguage(value) {
    setIsOpen(false);
    setLanguage(value);
  }

  return (
    <>
      <MenuRow
        hasChevron
        icon={Languages}
        label={t('title')}
        value={labels[language]}
        onPress={() => setIsOpen(true)}
      />
      <Presence>
        {isOpen && (
          <Sheet title={t('title')} onClose={() => setIsOpen(false)}>
            <View role="radiogroup" aria-label={t('title')}>
              {Object.entries(labels).map(([value, label]) => (
                <LanguageOption
                  key={value}
                  label={label}
                  isSelected={value === language}
                  onPress={() => selectLanguage(value)}
                />
              ))}
            </View>
            <Text variant="small" color="text-muted" className="px-4">
              {t('restartNote')}
            </Text>
          </Sheet>
        )}
      </Presence>
    </>
  );
}
