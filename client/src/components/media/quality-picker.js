import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QUALITY_LEVELS } from '../../media/quality';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function getDraftBytes(draft, quality) {
  return draft.isDocument ? draft.sourceBytes : draft.variants[quality].sizeBytes;
}

/** Names the largest resolution among the photos, or among the videos if there is no photo. */
function describeResolution(t, drafts, quality) {
  const photos = drafts
    .filter(({ kind }) => kind === 'image')
    .map(({ variants }) => variants[quality]);
  if (photos.length > 0) {
    const pixels = Math.max(...photos.flatMap(({ width, height }) => [width, height]));
    return t('media.preview.photoResolution', { pixels });
  }
  const shortSide = Math.max(...drafts.map(({ video }) => Math.min(video.width, video.height)));
  const pixels = Math.min(shortSide, QUALITY_LEVELS[quality].videoShortSide);
  return t('media.preview.videoResolution', { pixels });
}

function QualityOption({ drafts, quality, isSelected, disabled, onPress }) {
  const { t } = useTranslation();
  const markClasses = isSelected ? 'bg-primary' : 'border-[1.5px] border-outline';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      className={`flex-1 justify-between gap-2.5 rounded-card border-2 bg-surface p-3 ${isSelected ? 'border-primary' : 'border-surface'}`}
      onPress={onPress}
    >
      <View className="flex-row items-center justify-between gap-2">
        <Text weight="600" className="shrink">
          {t(`media.quality.${quality}`)}
        </Text>
        <View className={`h-6 w-6 items-center justify-center rounded-full ${markClasses}`}>
          {isSelected && <Icon as={Check} color="on-primary" size={15} strokeWidth={3} />}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <DataChip
          isLarge
          kind="upload"
          isEstimate={drafts.some(({ kind }) => kind === 'video')}
          byteCount={drafts.reduce((total, draft) => total + getDraftBytes(draft, quality), 0)}
        />
        {drafts.some(({ isDocument }) => !isDocument) && (
          <Text variant="caption" color="text-muted">
            {describeResolution(t, drafts, quality)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Offers each quality level with the total size of `drafts` at that level. */
export function QualityPicker({ drafts, value, disabled, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('media.preview.quality')} className="flex-row gap-2">
      {Object.keys(QUALITY_LEVELS).map((quality) => (
        <QualityOption
          key={quality}
          drafts={drafts}
          quality={quality}
          disabled={disabled}
          isSelected={quality === value}
          onPress={() => onChange(quality)}
        />
      ))}
    </View>
  );
}
