import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CaptionBar } from './caption-bar';
import { CloseButton } from './dark-screen';
import { DocumentOffer, DraftView, PreparationProgress } from './draft-view';
import { Picture } from './picture';
import { QualityPicker } from './quality-picker';
import { ThumbnailStrip } from './thumbnail-strip';
import { useDrafts } from './use-drafts';
import { getConversationName } from '../../contacts/names';
import { useAsyncAction } from '../../hooks/use-async-action';
import { getDefaultQuality } from '../../media/quality';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { DiscardGuard } from '../ui/discard-guard';
import { Header, navigateBack } from '../ui/header';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

function renderThumbnail({ error, picture }) {
  return error ? <Icon as={CircleAlert} color="error" /> : <Picture uri={picture.uri} />;
}

/** Before any tap, selects the first refused draft, so that Remove removes that one. */
function getSelectedIndex(drafts, tappedIndex) {
  if (tappedIndex !== null) return Math.min(tappedIndex, drafts.length - 1);
  const refusedIndex = drafts.findIndex(({ error }) => error);
  return Math.max(0, refusedIndex);
}

function DraftStrip({ drafts, selectedIndex, disabled, onSelect, onRemove }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <ThumbnailStrip
          items={drafts}
          selectedIndex={selectedIndex}
          getKey={({ source }) => source.uri}
          renderThumbnail={renderThumbnail}
          onSelect={onSelect}
        />
        <IconButton
          icon={Trash}
          label={t('media.preview.remove')}
          disabled={disabled}
          onPress={onRemove}
        />
      </View>
      <Banner
        isVisible={drafts.some(({ error }) => error)}
        tone="error"
        message={t('media.preview.removeRefused')}
      />
    </>
  );
}

/** Shows `sources` with their cost, sends them, and closes its route once none is left. */
export function MediaPreview({ conversation, sources, initialCaption = '', onRetake }) {
  const { t } = useTranslation();
  const { drafts, preparingIndex, encodeProgress, removeDraft, toggleDocumentMode, sendDraft } =
    useDrafts(conversation.id, sources);
  const defaultQuality = useSelector((state) => getDefaultQuality(state.settings));
  const [quality, setQuality] = useState(defaultQuality);
  const [caption, setCaption] = useState(initialCaption);
  const [tappedIndex, setTappedIndex] = useState(null);
  const isFocused = useIsFocused();
  const isFinished = drafts?.length === 0;

  const sending = useAsyncAction(async () => {
    impactAsync(ImpactFeedbackStyle.Light);
    for (const [index, draft] of drafts.entries()) {
      await sendDraft(draft, { quality, caption: index === 0 ? caption : '' });
      setCaption('');
    }
  });

  useEffect(() => {
    // A call screen can cover this one while a video is encoded.
    if (isFinished && isFocused) navigateBack();
  }, [isFinished, isFocused]);

  if (isFinished) return null;
  const selectedIndex = drafts ? getSelectedIndex(drafts, tappedIndex) : 0;
  const draft = drafts?.[selectedIndex];
  const canSend = drafts?.every(({ error }) => !error) ?? false;
  const isSending = sending.isPending;
  return (
    <>
      <Header
        leading={<CloseButton />}
        title={t('media.preview.title', { name: getConversationName(conversation) })}
        maxTitleLines={1}
      >
        {onRetake && (
          <Button
            isCompact
            variant="text"
            icon={RotateCcw}
            label={t('media.preview.retake')}
            onPress={() => onRetake(caption)}
          />
        )}
      </Header>
      <View className="flex-1">
        {draft ? (
          <DraftView draft={draft} quality={quality} />
        ) : (
          <PreparationProgress position={preparingIndex + 1} total={sources.length} />
        )}
      </View>
      <View className="gap-3 p-3">
        {drafts?.length > 1 && (
          <DraftStrip
            drafts={drafts}
            selectedIndex={selectedIndex}
            disabled={isSending}
            onSelect={setTappedIndex}
            onRemove={() => removeDraft(draft)}
          />
        )}
        {draft?.encodingLoss && (
          <DocumentOffer
            draft={draft}
            disabled={isSending}
            onToggle={() => toggleDocumentMode(draft)}
          />
        )}
        <ErrorBanner error={sending.error} />
        {encodeProgress !== null && (
          <Text variant="small" color="text-muted" className="text-center">
            {t('media.preview.compressing', { percent: Math.round(encodeProgress * 100) })}
          </Text>
        )}
        {canSend && (
          <QualityPicker
            drafts={drafts}
            value={quality}
            disabled={isSending}
            onChange={setQuality}
          />
        )}
        <CaptionBar
          caption={caption}
          canSend={canSend}
          isSending={isSending}
          onChangeCaption={setCaption}
          onSend={sending.run}
        />
      </View>
      {(caption !== '' || isSending) && <DiscardGuard keyPrefix="media.preview.discard" />}
    </>
  );
}
