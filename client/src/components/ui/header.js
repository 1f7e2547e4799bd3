import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';

/** Goes back, or to the first screen if this one was opened by a link. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = navigateBack }) {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onPress} />;
}

/** A screen's top bar. `children` are its trailing actions. */
export function Header({
  title,
  titleVariant = 'title',
  maxTitleLines = 2,
  leading = <BackButton />,
  children,
}) {
  return (
    <View className="min-h-14 flex-row items-center gap-1.5 px-1.5">
      {leading}
      <View className="flex-1 items-start py-1">
        {title ? (
          <Text role="heading" variant={titleVariant} numberOfLines={maxTitleLines}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
