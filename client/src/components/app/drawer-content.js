import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { formatPhoneNumber } from '../../utils/phone-number';
import { Logo } from '../ui/artwork';
import { Avatar } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function DrawerLink({ icon, label, isSelected = false, trailing, onPress }) {
  const fill = isSelected ? 'bg-primary-container' : 'bg-surface';
  return (
    <Touchable
      className={`min-h-[52px] flex-row items-center gap-3 rounded-2xl px-4 ${fill}`}
      onPress={onPress}
    >
      <Icon as={icon} color={isSelected ? 'on-primary-container' : 'text-muted'} />
      <Text
        weight={isSelected ? '600' : '500'}
        color={isSelected ? 'on-primary-container' : 'text'}
        className="flex-1"
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

export function DrawerContent({ navigation }) {
  const { t } = useTranslation();
  const { userId, phoneE164 } = useSelector((state) => state.account);
  const { displayName, avatarRef } = useSelector((state) => state.profile);
  return (
    <Screen className="bg-surface">
      <ScrollView contentContainerClassName="gap-1 px-4 pt-5">
        <View className="mb-4 flex-row items-center gap-3">
          <Avatar id={userId} name={displayName} avatarRef={avatarRef} size={60} />
          <View className="flex-1">
            <Text variant="title" numberOfLines={1}>
              {displayName}
            </Text>
            <Text variant="small" color="text-muted">
              {formatPhoneNumber(phoneE164)}
            </Text>
          </View>
        </View>
        <DrawerLink
          isSelected
          icon={MessageCircle}
          label={t('chats.title')}
          onPress={() => navigation.closeDrawer()}
        />
      </ScrollView>
      <View className="flex-row items-center gap-2.5 px-6 py-4">
        <Logo size={32} />
        <View className="flex-1">
          <Text variant="small" weight="600">
            {t('app.name')}
          </Text>
          <Text variant="caption" color="text-muted">
            {t('app.tagline')}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
