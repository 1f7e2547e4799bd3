import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/use-format';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { ScaleIn } from '../ui/motion';
import { Text } from '../ui/text';

const RECEIPT_NUMBER_LENGTH = 8;

function ReceiptLine({ label, value }) {
  return (
    <View className="flex-row justify-between gap-4">
      <Text variant="small" color="text-muted" className="shrink">
        {label}
      </Text>
      <Text selectable variant="small" weight="500" className="shrink">
        {value}
      </Text>
    </View>
  );
}

export function useTransactionTime({ createdAt }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const time = Date.parse(createdAt);
  return t('credit.transactionTime', { day: formatDay(time), time: formatTime(time) });
}

/** The receipt for `transaction`, a top-up. */
export function ReceiptCard({ transaction, currency }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'topUp.receipt' });
  const { formatMoney } = useFormat();
  const time = useTransactionTime(transaction);
  const { id, amountMinor, balanceAfterMinor } = transaction;
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <ScaleIn>
          <View className="h-11 w-11 items-center justify-center rounded-full bg-success">
            <Icon as={Check} color="white" strokeWidth={3} />
          </View>
        </ScaleIn>
        <View className="flex-1 items-start">
          <Text variant="title">{t('added', { amount: formatMoney(amountMinor, currency) })}</Text>
          <Text variant="small" color="text-muted">
            {time}
          </Text>
        </View>
      </View>
      <View className="my-1.5 h-px bg-border" />
      <ReceiptLine label={t('number')} value={String(id).padStart(RECEIPT_NUMBER_LENGTH, '0')} />
      <ReceiptLine label={t('paidWith')} value={t('storeAccount')} />
      <ReceiptLine label={t('balanceAfter')} value={formatMoney(balanceAfterMinor, currency)} />
    </Card>
  );
}
