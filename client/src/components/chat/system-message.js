import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMessage } from './describe-message';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const ICONS_BY_TYPE = {
  created: UsersRound,
  joined: UsersRound,
  added: UserRoundPlus,
  addedYou: UserRoundPlus,
  removed: UserRoundMinus,
  removedYou: UserRoundMinus,
  absent: UserRoundMinus,
  left: LogOut,
  youLeft: LogOut,
  promoted: ShieldPlus,
  promotedYou: ShieldPlus,
  renamed: Pencil,
};

export function SystemMessage({ message, conversation }) {
  const { t } = useTranslation();
  const icon = ICONS_BY_TYPE[message.details.type];
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-6 py-1">
      {icon && <Icon as={icon} color="text-muted" size={13} />}
      <Text variant="caption" color="text-muted" className="shrink text-center">
        {describeMessage(t, message, conversation)}
      </Text>
    </View>
  );
}
