import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countAffordableMinutes } from '../../credit/pricing';
import { useFormat } from '../../hooks/use-format';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

/** `credit` is null while it loads, and `rate` until there is a number. */
export function BalanceCard({ credit, rate, onTopUp }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card className="flex-row items-center gap-3 py-2.5 pe-3 ps-4">
      <Icon as={Wallet} color="text-muted" />
      <View className="flex-1 items-start">
        <Text variant="caption" color="text-muted">
          {t('credit.balance')}
        </Text>
        {credit ? (
          <View className="flex-row flex-wrap items-baseline gap-x-2 self-stretch">
            <Text variant="title">{formatMoney(credit.balanceMinor, credit.currency)}</Text>
            {rate && (
              <Text variant="small" color="text-muted">
                {t('dialOut.minutesLeft', {
                  count: countAffordableMinutes(credit.balanceMinor, rate),
                })}
              </Text>
            )}
          </View>
        ) : (
          <Spinner className="h-[26px]" />
        )}
      </View>
      <Button isCompact variant="tonal" icon={Plus} label={t('topUp.title')} onPress={onTopUp} />
    </Card>
  );
}

export function LowBalanceCard({ credit, rate, onTopUp }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isShortScreen = useIsShortScreen();
  if (isShortScreen) {
    // The full card would push the number out of view.
    const action = { label: t('topUp.title'), onPress: onTopUp };
    return (
      <Banner tone="warning" icon={Wallet} message={t('dialOut.lowBalanceTitle')} action={action} />
    );
  }
  return (
    <View className="rounded-card bg-warning-container pb-3">
      <Banner
        tone="warning"
        icon={Wallet}
        title={t('dialOut.lowBalanceTitle')}
        message={t('dialOut.lowBalanceDescription', {
          balance: formatMoney(credit.balanceMinor, credit.currency),
          rate: formatMoney(rate.perMinuteMinor, rate.currency),
        })}
        className="mx-1"
      />
      <Button isCompact icon={Plus} label={t('topUp.title')} className="mx-3" onPress={onTopUp} />
    </View>
  );
}
