import { router } from 'expo-router';
import Grip from 'lucide-react-native/icons/grip';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Key, Keypad } from './keypad';
import { calculateRunningCost } from '../../credit/pricing';
import { useFormat } from '../../hooks/use-format';
import { CallControl } from '../call/call-control';
import { CallLayout } from '../call/call-layout';
import { Banner } from '../ui/banner';
import { Text } from '../ui/text';

const VISIBLE_TONE_COUNT = 16;

function CallCost({ snapshot }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { state, connectedAt, costMinor, durationSec, maxDurationSeconds } = snapshot;
  const { perMinuteMinor, currency } = snapshot.rate;
  const rate = formatMoney(perMinuteMinor, currency);

  function describeCost() {
    if (costMinor === 0) return t('dialOut.free');
    if (costMinor) return t('dialOut.finalCost', { cost: formatMoney(costMinor, currency) });
    if (connectedAt === null) return t('dialOut.perMinute', { cost: rate });
    if (state === 'ended') return t('dialOut.costPending');
    const runningCost = calculateRunningCost({
      elapsedSeconds: durationSec,
      maxDurationSeconds,
      perMinuteMinor,
    });
    return t('dialOut.runningCost', { cost: formatMoney(runningCost, currency), rate });
  }

  return (
    <Text variant="small" weight="600" className="text-center">
      {describeCost()}
    </Text>
  );
}

function CallNotice({ snapshot }) {
  const { t } = useTranslation();
  const { state, isEndingSoon, hasToneFailed, durationSec, maxDurationSeconds } = snapshot;
  if (state === 'ended') return null;
  if (isEndingSoon) {
    const count = Math.max(1, maxDurationSeconds - durationSec);
    return <Banner tone="warning" icon={Wallet} message={t('dialOut.endingSoon', { count })} />;
  }
  return (
    <Banner isVisible={Boolean(hasToneFailed)} tone="error" message={t('dialOut.toneFailed')} />
  );
}

function ToneKeypad({ call, tones }) {
  const sendTone = (tone) => call.sendTone(tone);
  return (
    <View className="gap-2 self-stretch">
      <Text variant="title" className="min-h-[26px] text-center">
        {tones.slice(-VISIBLE_TONE_COUNT)}
      </Text>
      <Keypad
        onPressDigit={sendTone}
        leftKey={<Key symbol="*" onPress={sendTone} />}
        rightKey={<Key symbol="#" onPress={sendTone} />}
      />
    </View>
  );
}

export function PstnCallScreen({ call, snapshot }) {
  const { t } = useTranslation();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const canSendTones = snapshot.connectedAt !== null && snapshot.state !== 'ended';
  // Through Dial-out, which shows the current balance and rate before anything is spent.
  const openDialOut = () =>
    router.dismissTo({ pathname: '/dial-out', params: { number: snapshot.dialledNumber } });
  return (
    <CallLayout
      call={call}
      snapshot={snapshot}
      onCallAgain={openDialOut}
      detail={<CallCost snapshot={snapshot} />}
      notice={<CallNotice snapshot={snapshot} />}
      stage={
        canSendTones && isKeypadOpen ? <ToneKeypad call={call} tones={snapshot.tones} /> : null
      }
      controls={
        <CallControl
          icon={Grip}
          label={t('dialOut.keypad')}
          isOn={isKeypadOpen}
          disabled={!canSendTones}
          onPress={() => setIsKeypadOpen(!isKeypadOpen)}
        />
      }
    />
  );
}
