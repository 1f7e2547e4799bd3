import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteButton } from '../../src/components/contacts/invite-button';
import { PhoneNumberField } from '../../src/components/phone-number/phone-number-field';
import { ErrorBanner } from '../../src/components/ui/banner';
import { Button } from '../../src/components/ui/button';
import { Card } from '../../src/components/ui/card';
import { Header } from '../../src/components/ui/header';
import { FormBody, Screen } from '../../src/components/ui/screen';
import { Text } from '../../src/components/ui/text';
import { acceptContact } from '../../src/db/contacts';
import { useAsyncAction } from '../../src/hooks/use-async-action';
import { usePhoneNumberInput } from '../../src/hooks/use-phone-number-input';
import { useAccountContext } from '../../src/hooks/use-runtime';
import { formatPhoneNumber, getPhoneCountry } from '../../src/utils/phone-number';

export default function TypeNumberScreen() {
  const { t } = useTranslation();
  const { database, directory, identity } = useAccountContext();
  const input = usePhoneNumberInput({ initialCountry: getPhoneCountry(identity.phoneE164) });
  const [unregisteredNumber, setUnregisteredNumber] = useState();
  const { phoneE164 } = input;
  const number = formatPhoneNumber(phoneE164 ?? '');
  const isOwnNumber = phoneE164 === identity.phoneE164;

  const startChat = useAsyncAction(async () => {
    if (!input.validateNumber() || isOwnNumber) return;
    const userId = await directory.findUserId(phoneE164);
    if (!userId) {
      setUnregisteredNumber(phoneE164);
      return;
    }
    await acceptContact(database, userId);
    router.dismissTo('/');
    router.push(`/chats/${userId}`);
  });

  return (
    <Screen>
      <Header title={t('newChat.typeNumber')} />
      <FormBody
        footer={
          <Button
            label={t('chats.startChat')}
            isLoading={startChat.isPending}
            onPress={startChat.run}
          />
        }
      >
        <PhoneNumberField
          autoFocus
          input={input}
          hint={phoneE164 ? t('newChat.numberHintWithNumber', { number }) : t('newChat.numberHint')}
          error={isOwnNumber && t('newChat.ownNumber')}
          onSubmitEditing={startChat.run}
        />
        <ErrorBanner error={startChat.error} />
        {phoneE164 === unregisteredNumber && (
          <Card className="gap-3 p-4">
            <Text role="alert" weight="500">
              {t('newChat.notRegistered', { number })}
            </Text>
            <InviteButton name={number} />
          </Card>
        )}
      </FormBody>
    </Screen>
  );
}
