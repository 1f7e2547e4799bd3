import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PackOption } from './pack-option';
import { countAffordableMinutes } from '../../credit/pricing';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useCachedCredit } from '../../hooks/use-credit';
import { useFormat } from '../../hooks/use-format';
import { useRequest } from '../../hooks/use-request';
import { useAccountContext } from '../../hooks/use-runtime';
import { formatPhoneNumber } from '../../utils/phone-number';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { SectionLabel } from '../ui/list-labels';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

const REFUSAL_CODES = [
  'currency_mismatch',
  'purchase_of_other_account',
  'purchase_unpaid',
  'receipt_invalid',
];
const OUTCOME_BANNERS = {
  cancelled: { tone: 'info', icon: Info },
  failed: { tone: 'error' },
  pending: { tone: 'warning', icon: Clock },
  uncredited: { tone: 'warning', icon: Clock },
};

function OutcomeBanner({ outcome, action }) {
  const { t } = useTranslation(undefined, { keyPrefix: `topUp.${outcome}` });
  const appearance = OUTCOME_BANNERS[outcome];
  const texts = appearance && { title: t('title'), message: t('description') };
  return <Banner isVisible={Boolean(appearance)} {...appearance} {...texts} action={action} />;
}

function RedeemErrorBanner({ error }) {
  const { t } = useTranslation();
  const { creditAccount } = useAccountContext();
  if (REFUSAL_CODES.includes(error?.code)) return <ErrorBanner error={error} />;
  const action = { label: t('common.retry'), onPress: () => creditAccount.redeemPurchases() };
  const outcome = error?.code === 'purchase_pending' ? 'pending' : 'uncredited';
  return <OutcomeBanner outcome={error && outcome} action={action} />;
}

function PackChooser({ packs, destination }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { creditAccount } = useAccountContext();
  const { credit, purchaseOutcome, redeemError } = useCachedCredit();
  const [selectedPack, setSelectedPack] = useState(packs[Math.floor((packs.length - 1) / 2)]);
  const purchase = useAsyncAction(() => creditAccount.buyPack(selectedPack.productId));
  const outcome = purchase.error ? 'failed' : purchaseOutcome;

  function describeMinutes({ amountMinor }) {
    return t('topUp.minutes', { count: countAffordableMinutes(amountMinor, destination) });
  }

  return (
    <>
      <SectionLabel label={t('topUp.choosePack')} />
      <View className="gap-3 px-4 pb-3">
        <View role="radiogroup" aria-label={t('topUp.choosePack')} className="gap-2">
          {packs.map((pack) => (
            <PackOption
              key={pack.productId}
              label={formatMoney(pack.amountMinor, credit.currency)}
              detail={destination && describeMinutes(pack)}
              isSelected={pack === selectedPack}
              onPress={() => setSelectedPack(pack)}
            />
          ))}
        </View>
        {destination && (
          <Text variant="caption" color="text-muted">
            {t('topUp.minutesNote', {
              number: formatPhoneNumber(destination.phoneE164),
              rate: formatMoney(destination.perMinuteMinor, credit.currency),
            })}
          </Text>
        )}
        <OutcomeBanner outcome={outcome} />
        <RedeemErrorBanner error={redeemError} />
        <Button
          label={t('topUp.pay', { price: selectedPack.priceLabel })}
          isLoading={purchase.isPending}
          onPress={purchase.run}
        />
      </View>
    </>
  );
}

/** `destination`, an optional `{ phoneE164, perMinuteMinor }`, explains the packs in minutes. */
export function PurchaseForm({ destination }) {
  const { t } = useTranslation();
  const { creditAccount } = useAccountContext();
  const request = useCallback(() => creditAccount.listAvailablePacks(), [creditAccount]);
  const { value: packs, error, retry } = useRequest(request);
  if (error) {
    const action = { label: t('common.retry'), onPress: retry };
    return <Banner tone="error" message={t('topUp.storeFailed')} action={action} className="m-4" />;
  }
  if (!packs) return <Spinner className="py-8" />;
  if (packs.length > 0) return <PackChooser packs={packs} destination={destination} />;
  return (
    <Banner
      tone="info"
      icon={Info}
      title={t('topUp.unavailableTitle')}
      message={t('topUp.unavailableDescription')}
      className="m-4"
    />
  );
}
