import { Stack } from 'expo-router';
import { useSelector } from 'react-redux';

import { CallPresenter } from '../../src/components/call/call-presenter';
import { NotificationBindings } from '../../src/components/notifications/notification-bindings';
import { ProfileSetup } from '../../src/components/profile/profile-setup';
import { BudgetPrompts } from '../../src/components/usage/budget-prompts';
import { AccountContext, useAccount } from '../../src/hooks/use-runtime';

export const unstable_settings = { anchor: '(drawer)' };

export default function MainLayout() {
  const account = useAccount();
  const isSignedIn = useSelector((state) => state.account.isSignedIn);
  const hasProfile = useSelector((state) => state.profile.displayName !== null);
  if (!isSignedIn) return null;
  return (
    <AccountContext value={account.context}>
      {hasProfile ? (
        <CallPresenter>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(drawer)" />
          </Stack>
          <NotificationBindings />
          <BudgetPrompts />
        </CallPresenter>
      ) : (
        <ProfileSetup />
      )}
    </AccountContext>
  );
}
