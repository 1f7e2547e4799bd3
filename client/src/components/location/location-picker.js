import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapLink } from './map-link';
import { PositionArtwork } from './position-artwork';
import { formatCoordinates, useDistanceFormatter } from './position-format';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { useCurrentPosition } from '../../hooks/use-position';
import { useAccountContext } from '../../hooks/use-runtime';
import { sendMessage } from '../../messaging/outgoing-messages';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { FormBody } from '../ui/screen';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

const APPROXIMATE_ACCURACY_M = 500;

function Summary({ title, description, children }) {
  return (
    <View className="min-h-28 items-center gap-2">
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text color="text-muted" className="text-center">
        {description}
      </Text>
      {children}
    </View>
  );
}

function PositionSummary({ position }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormatter();
  const description =
    position.accuracyM === null
      ? t('location.unknownAccuracy')
      : t('location.accurateTo', { distance: formatDistance(position.accuracyM) });
  return (
    <Summary title={formatCoordinates(position)} description={description}>
      <MapLink position={position} title={t('location.own')} />
    </Summary>
  );
}

/** Finds and sends the phone's position. The location permission must be granted. */
export function LocationPicker({ conversationId, onSent }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const { position, isSlow, error, retrySearch } = useCurrentPosition();
  const artworkSize = useIsShortScreen() ? 112 : 168;
  const sending = useAsyncAction(async () => {
    impactAsync(ImpactFeedbackStyle.Light);
    await sendMessage(context, conversationId, { kind: 'location', details: position });
    onSent();
  });

  const footer = (
    <>
      <ErrorBanner error={error} action={{ label: t('common.retry'), onPress: retrySearch }} />
      <ErrorBanner error={sending.error} />
      <Banner isVisible={isSlow} tone="warning" message={t('location.slow')} />
      <Banner
        isVisible={position?.accuracyM > APPROXIMATE_ACCURACY_M}
        tone="warning"
        message={t('location.approximate')}
      />
      <Text variant="caption" color="text-muted" className="text-center">
        {t('location.sharedOnce')}
      </Text>
      <Button
        icon={MapPin}
        label={t('location.send')}
        disabled={!position}
        isLoading={sending.isPending}
        onPress={sending.run}
      />
    </>
  );

  return (
    <FormBody footer={footer} contentClassName="grow items-center justify-center gap-6 p-6">
      <PositionArtwork size={artworkSize} className="rounded-full" />
      {position && <PositionSummary position={position} />}
      {!position && !error && (
        <Summary title={t('location.searching')} description={t('location.searchingHint')}>
          <Spinner className="mt-2" />
        </Summary>
      )}
      {error && <Summary title={t('location.notFound')} description={t('location.nothingSent')} />}
    </FormBody>
  );
}
