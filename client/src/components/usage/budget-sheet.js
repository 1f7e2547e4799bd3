import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/use-format';
import { useSetting } from '../../hooks/use-setting';
import {
  BYTES_PER_MB,
  MAX_BUDGET_MB,
  MAX_RENEWAL_DAY,
  parsePositiveInteger,
} from '../../usage/budget-input';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

/** Returns the parsed `value` or null, and the TextField's `props`. `name` selects its texts. */
function useIntegerField(name, { initialValue, maxValue, isSubmitted }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.budget' });
  const { formatNumber } = useFormat();
  const [text, setText] = useState(String(initialValue ?? ''));
  const value = parsePositiveInteger(text, maxValue);
  const props = {
    label: t(name),
    hint: t(`${name}Hint`),
    error: isSubmitted && value === null && t(`${name}Error`, { max: formatNumber(maxValue) }),
    inputMode: 'numeric',
    value: text,
    onChangeText: setText,
  };
  return { value, props };
}

export function BudgetSheet({ onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.budget' });
  const [budgetBytes, setBudgetBytes] = useSetting('budgetBytes');
  const [renewalDay, setRenewalDay] = useSetting('budgetRenewalDay');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const sizeField = useIntegerField('size', {
    initialValue: budgetBytes && budgetBytes / BYTES_PER_MB,
    maxValue: MAX_BUDGET_MB,
    isSubmitted,
  });
  const dayField = useIntegerField('renewalDay', {
    initialValue: renewalDay,
    maxValue: MAX_RENEWAL_DAY,
    isSubmitted,
  });

  function saveBudget() {
    setIsSubmitted(true);
    if (sizeField.value === null || dayField.value === null) return;
    setRenewalDay(dayField.value);
    setBudgetBytes(sizeField.value * BYTES_PER_MB);
    onClose();
  }

  function removeBudget() {
    setBudgetBytes(null);
    onClose();
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Text color="text-muted">{t('description')}</Text>
      <TextField {...sizeField.props} />
      <TextField {...dayField.props} />
      <Button label={t('save')} className="mt-2" onPress={saveBudget} />
      {budgetBytes !== null && <Button variant="text" label={t('remove')} onPress={removeBudget} />}
    </Sheet>
  );
}
