import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { getContactFirstName, getContactName } from '../../contacts/names';
import { Avatar } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const CELL_WIDTH = 68;
const LIST_PADDING = 6;

function getItemLayout(data, index) {
  return { length: CELL_WIDTH, offset: LIST_PADDING + CELL_WIDTH * index, index };
}

function SelectedMember({ contact, onDeselect }) {
  const { t } = useTranslation();
  const name = getContactName(contact);
  return (
    <Touchable
      aria-label={t('groups.picker.deselect', { name })}
      className="items-center gap-1 pt-1"
      style={{ width: CELL_WIDTH }}
      onPress={() => onDeselect(contact.userId)}
    >
      <Avatar id={contact.userId} name={name} avatarRef={contact.avatarRef} size={48} />
      <View className="absolute end-1 top-0 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-background-list bg-text-muted">
        <Icon as={X} color="background-list" size={11} strokeWidth={3} />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {getContactFirstName(contact)}
      </Text>
    </Touchable>
  );
}

export function SelectedMembers({ contacts, onDeselect }) {
  const listRef = useRef(null);
  if (contacts.length === 0) return null;
  return (
    <View className="border-b border-border">
      <FlatList
        ref={listRef}
        horizontal
        data={contacts}
        keyExtractor={(contact) => contact.userId}
        getItemLayout={getItemLayout}
        renderItem={({ item }) => <SelectedMember contact={item} onDeselect={onDeselect} />}
        onContentSizeChange={() => listRef.current?.scrollToEnd()}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-1.5 pb-2.5 pt-1"
      />
    </View>
  );
}
