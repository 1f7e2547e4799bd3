import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSaverRow } from '../../src/components/settings/data-saver-row';
import { SettingsPage } from '../../src/components/settings/settings-page';
import { Button } from '../../src/components/ui/button';
import { RowCard } from '../../src/components/ui/card';
import { Presence } from '../../src/components/ui/presence';
import { Text } from '../../src/components/ui/text';
import { BudgetRow } from '../../src/components/usage/budget-row';
import { BudgetSheet } from '../../src/components/usage/budget-sheet';
import { CategoryTable } from '../../src/components/usage/category-table';
import { MonthCard } from '../../src/components/usage/month-card';
import { ResetSheet } from '../../src/components/usage/reset-sheet';
import { useMonthSummary } from '../../src/hooks/use-usage';

export default function DataUsageScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage' });
  const month = useMonthSummary();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const resetButton = (
    <Button
      isCompact
      variant="text"
      label={t('reset.action')}
      onPress={() => setOpenSheet('reset')}
    />
  );
  // The sheets stay outside the page, whose ScrollView would take a tap to close the keyboard.
  return (
    <>
      <SettingsPage title={t('title')} action={resetButton}>
        <MonthCard month={month} />
        <CategoryTable month={month} />
        <RowCard>
          <BudgetRow onPress={() => setOpenSheet('budget')} />
          <DataSaverRow />
        </RowCard>
        <Text variant="caption" color="text-muted" className="px-1.5">
          {t('note')}
        </Text>
      </SettingsPage>
      <Presence>{openSheet === 'budget' && <BudgetSheet onClose={closeSheet} />}</Presence>
      <Presence>{openSheet === 'reset' && <ResetSheet onClose={closeSheet} />}</Presence>
    </>
  );
}
