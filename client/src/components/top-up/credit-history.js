import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReceiptCard, useTransactionTime } from './receipt-card';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useCachedCredit } from '../../hooks/use-credit';
import { useFormat } from '../../hooks/use-format';
import { useAccountContext } from '../../hooks/use-runtime';
import { ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { MenuRow, RowCard } from '../ui/card';
import { SectionLabel } from '../ui/list-labels';
import { Fade } from '../ui/motion';
import { Presence } from '../ui/presence';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

const ICONS = { topup: Plus, call_charge: PhoneOutgoing, refund: Undo2 };

function TransactionRow({ transaction, currency, onOpenReceipt }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const time = useTransactionTime(transaction);
  const { kind, amountMinor } = transaction;
  return (
    <MenuRow
      icon={ICONS[kind]}
      label={t(`credit.kinds.${kind}`)}
      description={time}
      onPress={kind === 'topup' ? onOpenReceipt : undefined}
    >
      <Text weight="600" color={kind === 'topup' ? 'primary' : 'text'}>
        {formatMoney(amountMinor, currency)}
      </Text>
    </MenuRow>
  );
}

/** The latest receipt and the transactions. A top-up's row opens its receipt. */
export function CreditHistory() {
  const { t } = useTranslation();
  const { creditAccount } = useAccountContext();
  const { credit, hasOlderTransactions } = useCachedCredit();
  const [openedTopUp, setOpenedTopUp] = useState(null);
  const olderPage = useAsyncAction(() => creditAccount.loadOlderTransactions());
  const { currency, transactions } = credit;
  const latestTopUp = transactions.find(({ kind }) => kind === 'topup');
  if (transactions.length === 0) return null;
  return (
    <>
      {latestTopUp && (
        <Fade key={latestTopUp.id} distance={8} durationMs={200}>
          <SectionLabel label={t('topUp.latestReceipt')} />
          <View className="px-4 pb-3">
            <ReceiptCard transaction={latestTopUp} currency={currency} />
          </View>
        </Fade>
      )}
      <SectionLabel label={t('credit.history')} />
      <View className="gap-2 px-4">
        <RowCard>
          {transactions.map((transaction) => (
            <TransactionRow
              key={transaction.id}
              transaction={transaction}
              currency={currency}
              onOpenReceipt={() => setOpenedTopUp(transaction)}
            />
          ))}
        </RowCard>
        <ErrorBanner error={olderPage.error} />
        {hasOlderTransactions && (
          <Button
            variant="text"
            label={t('credit.showOlder')}
            isLoading={olderPage.isPending}
            onPress={olderPage.run}
          />
        )}
      </View>
      <Presence>
        {openedTopUp && (
          <Sheet title={t('topUp.receipt.title')} onClose={() => setOpenedTopUp(null)}>
            <ReceiptCard transaction={openedTopUp} currency={currency} />
          </Sheet>
        )}
      </Presence>
    </>
  );
}
