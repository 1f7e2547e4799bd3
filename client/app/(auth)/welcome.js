import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { WelcomeHero } from '../../src/components/auth/welcome-hero';
import { PhoneNumberField } from '../../src/components/phone-number/phone-number-field';
import { Banner, ErrorBanner } from '../../src/components/ui/banner';
import { Button } from '../../src/components/ui/button';
import { Icon } from '../../src/components/ui/icon';
import { Presence } from '../../src/components/ui/presence';
import { FormBody, Screen } from '../../src/components/ui/screen';
import { ConfirmSheet } from '../../src/components/ui/sheet';
import { Text } from '../../src/components/ui/text';
import { useAsyncAction } from '../../src/hooks/use-async-action';
import { usePhoneNumberInput } from '../../src/hooks/use-phone-number-input';
import { useAccount } from '../../src/hooks/use-runtime';
import { codeRequested } from '../../src/redux/account-slice';
import { formatPhoneNumber } from '../../src/utils/phone-number';

export default function WelcomeScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const account = useAccount();
  const { phoneE164: storedNumber, refusalCode } = useSelector((state) => state.account);
  const input = usePhoneNumberInput({ initialText: formatPhoneNumber(storedNumber ?? '') });
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const { phoneE164 } = input;

  const sendCode = useAsyncAction(async () => {
    setIsConfirmingErase(false);
    await account.requestCode(phoneE164, i18n.language);
    // In the store and not in the URL, so that a link cannot skip the warning about erasing.
    dispatch(codeRequested(phoneE164));
    router.navigate('/verify-code');
  });

  function submitNumber() {
    if (!input.validateNumber()) return;
    if (storedNumber && storedNumber !== phoneE164) setIsConfirmingErase(true);
    else sendCode.run();
  }

  const footer = (
    <>
      <ErrorBanner error={sendCode.error} />
      <Button
        label={t(sendCode.error ? 'common.retry' : 'welcome.sendCode')}
        isLoading={sendCode.isPending}
        onPress={submitNumber}
      />
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon as={Lock} color="text-muted" size={12} />
        <Text variant="caption" color="text-muted" className="shrink">
          {t('welcome.encrypted')}
        </Text>
      </View>
    </>
  );

  return (
    <Screen hasTopInset={false}>
      <FormBody contentClassName="pb-2" footer={footer}>
        <WelcomeHero isCompact={refusalCode !== null} />
        <View className="gap-6 px-6 pt-7">
          <View className="items-center gap-2">
            <Text role="heading" variant="headline" className="text-center">
              {t('welcome.title')}
            </Text>
            {!refusalCode && (
              <Text color="text-muted" className="max-w-64 text-center">
                {t('welcome.description')}
              </Text>
            )}
          </View>
          {refusalCode && (
            <Banner
              tone="warning"
              title={t('welcome.signedOut.title')}
              message={t(`welcome.signedOut.${refusalCode}`)}
            />
          )}
          <PhoneNumberField
            input={input}
            autoComplete="tel"
            hint={
              phoneE164
                ? t('welcome.hintWithNumber', { number: formatPhoneNumber(phoneE164) })
                : t('welcome.hint')
            }
            onSubmitEditing={submitNumber}
          />
        </View>
      </FormBody>
      <Presence>
        {isConfirmingErase && (
          <ConfirmSheet
            title={t('welcome.otherNumber.title')}
            description={t('welcome.otherNumber.description', {
              number: formatPhoneNumber(storedNumber),
            })}
            confirmLabel={t('welcome.otherNumber.confirm')}
            onConfirm={sendCode.run}
            onClose={() => setIsConfirmingErase(false)}
          />
        )}
      </Presence>
    </Screen>
  );
}
