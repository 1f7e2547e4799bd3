import { useCachedCredit } from '../../hooks/use-credit';
import { useFormat } from '../../hooks/use-format';
import { Text } from '../ui/text';

/** The balance in the drawer, once a screen has loaded it. */
export function BalanceLabel() {
  const { formatMoney } = useFormat();
  const { credit } = useCachedCredit();
  if (!credit?.isDialOutEnabled) return null;
  return (
    <Text variant="small" color="text-muted">
      {formatMoney(credit.balanceMinor, credit.currency)}
    </Text>
  );
}
