import { Redirect } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CodeInput } from '../../src/components/auth/code-input';
import { Banner, ErrorBanner } from '../../src/components/ui/banner';
import { Button } from '../../src/components/ui/button';
import { Header, navigateBack } from '../../src/components/ui/header';
import { ShakeOnError } from '../../src/components/ui/motion';
import { FormBody, Screen } from '../../src/components/ui/screen';
import { Text } from '../../src/components/ui/text';
import { useCodeEntry } from '../../src/hooks/use-code-entry';
import { useFormat } from '../../src/hooks/use-format';
import { formatPhoneNumber } from '../../src/utils/phone-number';

function SubmitButton({ entry }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  if (entry.lockSeconds > 0) {
    const label = t('verifyCode.tryAgainIn', { time: formatDuration(entry.lockSeconds) });
    return <Button disabled icon={Timer} label={label} />;
  }
  return (
    <Button
      label={t(entry.error?.code === 'network' ? 'common.retry' : 'common.continue')}
      disabled={!entry.isComplete}
      isLoading={entry.isVerifying}
      onPress={entry.submitCode}
    />
  );
}

function ResendAction({ entry }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  if (entry.lockSeconds === 0 && entry.resendSeconds === 0) {
    return (
      <Button
        isCompact
        variant="tonal"
        label={t('verifyCode.resend')}
        isLoading={entry.isResending}
        className="self-start"
        onPress={entry.resendCode}
      />
    );
  }
  return (
    <Text variant="small" color="text-muted" className="px-1">
      {entry.lockSeconds > 0
        ? t('verifyCode.lockedHint')
        : t('verifyCode.resendIn', { time: formatDuration(entry.resendSeconds) })}
    </Text>
  );
}

export default function VerifyCodeScreen() {
  const { t } = useTranslation();
  const phoneE164 = useSelector((state) => state.account.codePhoneE164);
  const entry = useCodeEntry(phoneE164);
  const isLocked = entry.lockSeconds > 0;
  if (!phoneE164) return <Redirect href="/welcome" />;
  return (
    <Screen>
      <Header />
      <FormBody footer={<SubmitButton entry={entry} />}>
        <View>
          <Text role="heading" variant="headline">
            {t('verifyCode.title')}
          </Text>
          <View className="-me-4 flex-row items-center justify-between">
            <Text color="text-muted" className="shrink">
              <Trans
                i18nKey="verifyCode.sentToNumber"
                values={{ number: formatPhoneNumber(phoneE164) }}
                components={{ bold: <Text weight="600" /> }}
              />
            </Text>
            <Button
              isCompact
              variant="text"
              label={t('verifyCode.change')}
              onPress={navigateBack}
            />
          </View>
        </View>
        <ShakeOnError error={entry.error ?? isLocked}>
          <CodeInput
            code={entry.code}
            isInvalid={isLocked || entry.error?.code === 'wrong_code'}
            onChangeCode={entry.changeCode}
          />
        </ShakeOnError>
        <Banner
          isVisible={isLocked}
          tone="error"
          title={t('verifyCode.lockedTitle')}
          message={t('verifyCode.lockedDescription')}
        />
        <ErrorBanner error={entry.error} />
        <ResendAction entry={entry} />
      </FormBody>
    </Screen>
  );
}
