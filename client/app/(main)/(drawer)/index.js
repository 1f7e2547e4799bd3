import { useNavigation } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusBanners } from '../../../src/components/app/status-banners';
import { ChatList } from '../../../src/components/chat-list/chat-list';
import { NewPhoneNotice } from '../../../src/components/chat-list/new-phone-notice';
import { Header } from '../../../src/components/ui/header';
import { IconButton } from '../../../src/components/ui/icon-button';
import { Screen } from '../../../src/components/ui/screen';
import { SearchField } from '../../../src/components/ui/search-field';
import { BudgetNotice } from '../../../src/components/usage/budget-notice';
import { UsageHeaderChip } from '../../../src/components/usage/usage-links';
import { useConversations } from '../../../src/hooks/use-chat-list';
import { useIsNarrowScreen } from '../../../src/hooks/use-is-narrow-screen';

export default function ChatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const { data: conversations, error, retry } = useConversations();
  const [query, setQuery] = useState('');
  const isSearchShown = conversations?.length > 0 || query !== '';
  return (
    <Screen>
      <Header
        title={t('chats.title')}
        titleVariant={isNarrowScreen ? 'title' : 'headline'}
        leading={
          <IconButton icon={Menu} label={t('chats.openMenu')} onPress={navigation.openDrawer} />
        }
      >
        <UsageHeaderChip />
      </Header>
      {isSearchShown && (
        <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
      )}
      <StatusBanners className="mx-4 mb-2" />
      <BudgetNotice className="mx-4 mb-2" />
      <NewPhoneNotice className="mx-4 mb-2" />
      <ChatList conversations={conversations} error={error} query={query.trim()} onRetry={retry} />
    </Screen>
  );
}
