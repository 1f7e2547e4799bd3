import { router } from 'expo-router';
import Delete from 'lucide-react-native/icons/delete';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BalanceCard, LowBalanceCard } from './balance-card';
import { Key, Keypad } from './keypad';
import { NumberDisplay } from './number-display';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { ShakeOnError } from '../ui/motion';
import { Text } from '../ui/text';

function CreditStatus({ dialler }) {
  const { t } = useTranslation();
  const { credit, rate, number, loadError, retryLoad, isLowBalance } = dialler;
  if (loadError) {
    return (
      <ErrorBanner error={loadError} action={{ label: t('common.retry'), onPress: retryLoad }} />
    );
  }
  const params = rate ? { number: number.phoneE164, perMinuteMinor: rate.perMinuteMinor } : {};
  const openTopUp = () => router.push({ pathname: '/top-up', params });
  const StatusCard = isLowBalance ? LowBalanceCard : BalanceCard;
  return (
    <ShakeOnError error={isLowBalance}>
      <StatusCard credit={credit} rate={rate} onTopUp={openTopUp} />
    </ShakeOnError>
  );
}

function EncryptionNotice() {
  const variant = useIsShortScreen() ? 'caption' : 'small';
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon as={LockOpen} color="text-muted" size={20} />
      <Text variant={variant} weight="400" color="text-muted" className="max-w-80 shrink">
        <Trans
          i18nKey="dialOut.notEncrypted"
          components={{ bold: <Text variant={variant} weight="600" /> }}
        />
      </Text>
    </View>
  );
}

/** `dialler` is the result of useDialler. */
export function Dialler({ dialler }) {
  const { t } = useTranslation();
  const { number, rate, isLoadingRate, isLowBalance, refusal, canCall } = dialler;
  const isBlocked = !canCall && (isLowBalance || refusal !== null);
  const scrollViewRef = useRef(null);

  // A short screen has room for either the balance or the number with its price.
  function revealStatus() {
    if (isLowBalance) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (number.text !== '' || refusal) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={revealStatus}
        contentContainerClassName="grow gap-3 px-4 pt-1"
      >
        <CreditStatus dialler={dialler} />
        <View className="min-h-[110px] grow justify-center gap-3">
          <ShakeOnError error={refusal}>
            <NumberDisplay number={number} rate={rate} isLoadingRate={isLoadingRate} />
          </ShakeOnError>
          {!isLowBalance && <ErrorBanner error={refusal} />}
        </View>
      </ScrollView>
      <View className="gap-3 px-4 py-3">
        <Keypad
          onPressDigit={dialler.appendKey}
          leftKey={<Key symbol="+" icon={Plus} onPress={dialler.prependPlus} />}
          rightKey={
            <Key
              icon={Delete}
              label={t('dialOut.deleteDigit')}
              onPress={dialler.deleteKey}
              onLongPress={dialler.clearNumber}
            />
          }
        />
        <Button
          icon={isBlocked ? PhoneOff : Phone}
          label={t('dialOut.call')}
          disabled={!canCall}
          onPress={dialler.startCall}
        />
        <EncryptionNotice />
      </View>
    </>
  );
}
