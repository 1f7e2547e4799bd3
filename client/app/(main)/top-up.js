import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DialOutDisabled } from '../../src/components/dial-out/dial-out-disabled';
import { CreditHistory } from '../../src/components/top-up/credit-history';
import { PurchaseForm } from '../../src/components/top-up/purchase-form';
import { ErrorBanner } from '../../src/components/ui/banner';
import { Header } from '../../src/components/ui/header';
import { Screen } from '../../src/components/ui/screen';
import { Spinner } from '../../src/components/ui/spinner';
import { Text } from '../../src/components/ui/text';
import { useCredit } from '../../src/hooks/use-credit';
import { useFormat } from '../../src/hooks/use-format';
import { useAccountContext } from '../../src/hooks/use-runtime';

const playSuccessHaptic = () => notificationAsync(NotificationFeedbackType.Success);

export default function TopUpScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { creditAccount } = useAccountContext();
  const { credit, error, retry } = useCredit();
  const params = useLocalSearchParams();
  const perMinuteMinor = Number(params.perMinuteMinor);
  const destination = perMinuteMinor ? { phoneE164: String(params.number), perMinuteMinor } : null;

  useEffect(() => {
    creditAccount.on('credited', playSuccessHaptic);
    return () => {
      creditAccount.off('credited', playSuccessHaptic);
      creditAccount.dismissCancellation();
    };
  }, [creditAccount]);

  if (credit?.isDialOutEnabled === false) return <DialOutDisabled title={t('topUp.title')} />;
  return (
    <Screen className="bg-background">
      <Header title={t('topUp.title')} />
      <ErrorBanner
        error={error}
        action={{ label: t('common.retry'), onPress: retry }}
        className="mx-4"
      />
      {!credit && !error && <Spinner className="flex-1" />}
      {credit && (
        <ScrollView contentContainerClassName="pb-6">
          <View className="items-center gap-1 px-4 pb-6 pt-4">
            <Text variant="small" weight="500" color="text-muted">
              {t('credit.balance')}
            </Text>
            <Text variant="display">{formatMoney(credit.balanceMinor, credit.currency)}</Text>
          </View>
          <PurchaseForm destination={destination} />
          <CreditHistory />
        </ScrollView>
      )}
    </Screen>
  );
}
