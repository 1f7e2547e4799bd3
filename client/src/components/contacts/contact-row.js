import { View } from 'react-native';

import { getContactName } from '../../contacts/names';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { formatPhoneNumber } from '../../utils/phone-number';
import { Avatar } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const ROW = 'min-h-[60px] flex-row items-center gap-3 px-4 py-2';

/**
 * A contact's avatar, name and number, followed by `tag` and `children`. Tappable if it has
 * `onPress`. `label` replaces the name, and `description` the number. On a narrow screen `tag` goes
 * below the number, which would otherwise wrap.
 */
export function ContactRow({ contact, label, description, tag, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const isTagBelow = useIsNarrowScreen();
  const name = getContactName(contact);
  const title = label ?? name;
  const subtitle = description ?? formatPhoneNumber(contact.phoneE164 ?? '');
  return (
    <Container className={ROW} {...props}>
      <Avatar id={contact.userId} name={name} avatarRef={contact.avatarRef} size={44} />
      <View className="flex-1 items-start">
        <Text weight="600" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== title && (
          <Text variant="small" color="text-muted">
            {subtitle}
          </Text>
        )}
        {isTagBelow && tag && <View className="mt-1">{tag}</View>}
      </View>
      {!isTagBelow && tag}
      {children}
    </Container>
  );
}

/** An action at the top of a list of contacts. */
export function ActionRow({ icon, label, onPress }) {
  return (
    <Touchable className={ROW} onPress={onPress}>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-primary-container">
        <Icon as={icon} color="on-primary-container" size={20} />
      </View>
      <Text weight="600" color="primary" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
