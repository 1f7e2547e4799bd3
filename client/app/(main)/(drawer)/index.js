import { useNavigation } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';

import { StatusBanners } from '../../../src/components/app/status-banners';
import { ChatList } from '../../../src/components/chat-list/chat-list';
import { NewPhoneNotice } from '../../../src/components/chat-list/new-phone-notice';
import { Header } from '../../../src/components/ui/header';
import { IconButton } from '../../../src/components/ui/icon-button';
import { Screen } from '../../../src/components/ui/screen';
import { BudgetNotice } from '../../../src/components/usage/budget-notice';
import { UsageHeaderChip } from '../../../src/components/usage/usage-links';

export default function ChatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <Header
        title={t('chats.title')}
        titleVariant="headline"
        leading={
          <IconButton icon={Menu} label={t('chats.openMenu')} onPress={navigation.openDrawer} />
        }
      >
        <UsageHeaderChip />
      </Header>
      <StatusBanners className="mx-4 mb-2" />
      <BudgetNotice className="mx-4 mb-2" />
      <NewPhoneNotice className="mx-4 mb-2" />
      <ChatList />
    </Screen>
  );
}
