import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  estimateVideoBytesPerMinute,
  getVideoLimits,
  VOICE_BYTES_PER_MINUTE,
} from '../../calls/video-limits';
import { DIAL_OUT_BYTES_PER_MINUTE } from '../../constants/data-costs';
import { CALL_PATH } from '../../hooks/use-call';
import { useAccountContext } from '../../hooks/use-runtime';
import { useSetting } from '../../hooks/use-setting';
import { useBudgetSelector } from '../../hooks/use-usage';
import { CostChip } from '../call/cost-chip';
import { Button } from '../ui/button';
import { DataChip } from '../ui/data-chip';
import { Presence } from '../ui/presence';
import { ConfirmSheet } from '../ui/sheet';
import { Text } from '../ui/text';

const TRANSFER_TYPES = ['upload', 'download'];

function CallPrompt({ media }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.budget' });
  const { budget } = useAccountContext();
  const [dataSaver] = useSetting('dataSaver');
  const bytesPerMinute = {
    voice: VOICE_BYTES_PER_MINUTE,
    video: estimateVideoBytesPerMinute(getVideoLimits(dataSaver)),
    pstn: DIAL_OUT_BYTES_PER_MINUTE,
  }[media];
  return (
    <ConfirmSheet
      variant="filled"
      title={t('exhausted.title')}
      description={t('callQuestion')}
      confirmLabel={t('approve')}
      onConfirm={() => budget.approveHeldCall()}
      onClose={() => budget.cancelHeldCall()}
    >
      <View className="-mt-2 mb-2 items-start">
        <CostChip bytesPerMinute={bytesPerMinute} />
      </View>
    </ConfirmSheet>
  );
}

function TransferSizeChip({ type, jobs }) {
  const byteCount = jobs
    .filter((job) => job.type === type)
    .reduce((sum, { attachment }) => sum + attachment.sizeBytes, 0);
  return byteCount > 0 ? <DataChip kind={type} byteCount={byteCount} /> : null;
}

// Not a Sheet: iOS cannot present a modal while the attachment sheet closes, and text must work.
function TransferPrompt({ jobs }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage.budget' });
  const { budget, tasks } = useAccountContext();
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="alert"
      className="absolute inset-x-3 mt-16 gap-1 rounded-card border border-outline bg-surface p-4"
      style={{ top }}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Text weight="600" className="grow">
          {t('exhausted.title')}
        </Text>
        {TRANSFER_TYPES.map((type) => (
          <TransferSizeChip key={type} type={type} jobs={jobs} />
        ))}
      </View>
      <Text variant="small" color="text-muted">
        {t('transferQuestion', { count: jobs.length })}
      </Text>
      <View className="mt-2 flex-row gap-2">
        <Button
          isCompact
          variant="tonal"
          className="flex-1"
          label={t('decline')}
          onPress={() => tasks.run(() => budget.cancelHeldJobs())}
        />
        <Button
          isCompact
          className="flex-1"
          label={t('approve')}
          onPress={() => budget.approveHeldJobs()}
        />
      </View>
    </View>
  );
}

/** Asks for the consent that `context.budget` awaits, above whichever screen is open. */
export function BudgetPrompts() {
  const heldCall = useBudgetSelector((budget) => budget.heldCall);
  const heldJobs = useBudgetSelector((budget) => budget.heldJobs);
  const isCallScreenOpen = usePathname() === CALL_PATH;
  return (
    <>
      <Presence>{heldCall && <CallPrompt media={heldCall.media} />}</Presence>
      {heldJobs.length > 0 && !heldCall && !isCallScreenOpen && <TransferPrompt jobs={heldJobs} />}
    </>
  );
}
