import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QrCode } from './qr-code';
import { VerificationTag } from './verification-tag';
import { encodeQrPayload, splitSafetyNumber } from '../../crypto/safety-number';
import { ContactRow } from '../contacts/contact-row';
import { Card } from '../ui/card';
import { LEFT_TO_RIGHT_STYLE, TABULAR_DIGITS_STYLE, Text } from '../ui/text';

const DIGIT_STYLE = { ...TABULAR_DIGITS_STYLE, letterSpacing: 1.5 };

export function SafetyNumberCard({ contact, safetyNumber }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="border-b border-border py-1.5">
        <ContactRow contact={contact} tag={<VerificationTag contact={contact} />} />
      </View>
      <View className="items-center gap-3 p-4">
        <QrCode
          payload={encodeQrPayload(safetyNumber)}
          label={t('safetyNumber.qrCode')}
          size={240}
        />
        <View
          testID="safety-number"
          className="w-full flex-row flex-wrap px-2"
          style={LEFT_TO_RIGHT_STYLE}
        >
          {splitSafetyNumber(safetyNumber).map((digits, index) => (
            <Text
              key={index}
              weight="500"
              className="min-w-[25%] grow p-1 text-center"
              style={DIGIT_STYLE}
            >
              {digits}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
