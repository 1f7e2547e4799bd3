import { router } from 'expo-router';
import Grip from 'lucide-react-native/icons/grip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from '../../src/components/app/query-fallback';
import { CallLogList } from '../../src/components/call/call-log-list';
import { DataChip } from '../../src/components/ui/data-chip';
import { FloatingButton } from '../../src/components/ui/floating-button';
import { Header } from '../../src/components/ui/header';
import { Screen } from '../../src/components/ui/screen';
import { listCalls } from '../../src/db/calls';
import { useCallSelector } from '../../src/hooks/use-call';
import { useIsNarrowScreen } from '../../src/hooks/use-is-narrow-screen';
import { useLiveQuery } from '../../src/hooks/use-live-query';
import { useMarkMissedCallsSeen } from '../../src/hooks/use-missed-calls';

const TABLES = ['calls', 'contacts'];

function sumBytesThisMonth(calls) {
  const today = new Date();
  const monthStart = new Date(today.getFullYear(), today.getMonth()).getTime();
  return calls
    .filter((call) => call.startedAt >= monthStart)
    .reduce((sum, call) => sum + call.bytesUsed, 0);
}

export default function CallsScreen() {
  const { t } = useTranslation();
  const { data: loggedCalls, error, retry } = useLiveQuery(listCalls, TABLES);
  const ongoingId = useCallSelector((calls) => (calls.isInProgress ? calls.current.id : null));
  const pastCalls = loggedCalls?.filter((call) => call.id !== ongoingId);
  const monthBytes = sumBytesThisMonth(pastCalls ?? []);
  const isNarrowScreen = useIsNarrowScreen();
  useMarkMissedCallsSeen();
  return (
    <Screen>
      <Header title={t('calls.title')}>
        {monthBytes > 0 && (
          <View className="me-2.5">
            <DataChip
              isLarge
              kind="total"
              byteCount={monthBytes}
              formatLabel={(size) => (isNarrowScreen ? size : t('calls.monthTotal', { size }))}
            />
          </View>
        )}
      </Header>
      {pastCalls ? (
        <CallLogList calls={pastCalls} />
      ) : (
        <QueryFallback error={error} onRetry={retry} />
      )}
      <FloatingButton
        isExtended
        icon={Grip}
        label={t('calls.dialOut')}
        onPress={() => router.navigate('/dial-out')}
      />
    </Screen>
  );
}
