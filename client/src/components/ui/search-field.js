import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <View className="mx-4 mb-2 mt-0.5 flex-row items-center gap-2.5 rounded-2xl bg-surface-key ps-3.5">
      <Icon as={Search} color="text-muted" size={19} />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="text-muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
