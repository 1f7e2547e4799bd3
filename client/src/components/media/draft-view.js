import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FittedPicture } from './fitted-picture';
import { VideoPlayer } from './video-player';
import { useFormat } from '../../hooks/use-format';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

export function PreparationProgress({ position, total }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-3">
      <Spinner />
      {total > 1 && <Text color="text-muted">{t('media.position', { position, total })}</Text>}
    </View>
  );
}

/** Shows `draft` as the recipient will see it, or why it cannot be sent. */
export function DraftView({ draft, quality }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  if (draft.error) {
    return (
      <EmptyState
        sticker="sad"
        title={t('media.preview.refused')}
        description={formatError(draft.error)}
      />
    );
  }
  if (draft.kind === 'video') return <VideoPlayer uri={draft.source.uri} />;
  return <FittedPicture {...draft.variants[quality]} />;
}

/** Says what encoding would take from the photo, and offers to send the original file. */
export function DocumentOffer({ draft, disabled, onToggle }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'media.preview' });
  const message = t(draft.isDocument ? 'originalFile' : `loss.${draft.encodingLoss}`);
  return (
    <View className="gap-1">
      <Banner tone="info" icon={Info} message={message} />
      <Button
        isCompact
        variant="text"
        disabled={disabled}
        label={t(draft.isDocument ? 'sendAsPhoto' : 'sendAsDocument')}
        onPress={onToggle}
      />
    </View>
  );
}
