import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import StickerIcon from 'lucide-react-native/icons/sticker';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND_MS } from '../../constants/time';
import { useFormat } from '../../hooks/use-format';
import { describeMessage } from '../chat/describe-message';
import { getSenderPrefix } from '../groups/sender-prefix';
import { DataChip } from '../ui/data-chip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const KIND_ICONS = {
  deleted: Ban,
  document: FileText,
  image: ImageIcon,
  location: MapPin,
  sticker: StickerIcon,
  video: Video,
  voice: Mic,
};
const UNDOWNLOADED_STATES = ['none', 'downloading', 'cancelled', 'failed'];

/** One line: `prefix`, the icon of the message `kind`, the text `children`, then `accessory`. */
export function PreviewLine({ prefix, prefixColor, kind, accessory, children }) {
  const icon = KIND_ICONS[kind];
  return (
    <View className="flex-1 flex-row items-center gap-[5px]">
      {prefix ? (
        <Text variant="preview" color={prefixColor} numberOfLines={1} className="max-w-[50%]">
          {prefix.trim()}
        </Text>
      ) : null}
      {icon && <Icon as={icon} color={kind === 'voice' ? 'primary' : 'text-muted'} size={16} />}
      <Text variant="preview" color="text-muted" numberOfLines={1} className="shrink">
        {children}
      </Text>
      {accessory}
    </View>
  );
}

/** The second line of a chat row: its draft, or else its last message. */
export function ChatPreview({ conversation }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { draft, voiceDraftMs, lastMessage, unreadCount } = conversation;

  function describeContent(message) {
    if (message.kind !== 'voice') {
      return describeMessage(t, message, conversation).replace(/\s+/g, ' ').trim();
    }
    const duration = formatDuration(message.details.durationMs / SECOND_MS);
    return t('chats.voicePreview', { duration });
  }

  if ((draft || voiceDraftMs) && unreadCount === 0) {
    const content = voiceDraftMs
      ? { kind: 'voice', details: { durationMs: voiceDraftMs } }
      : { kind: 'text', body: draft };
    return (
      <PreviewLine prefix={t('chats.draftPrefix')} prefixColor="error" kind={content.kind}>
        {describeContent(content)}
      </PreviewLine>
    );
  }
  if (!lastMessage) return <PreviewLine>{t('conversation.emptyTitle')}</PreviewLine>;
  const { kind, details, downloadState } = lastMessage;
  return (
    <PreviewLine
      prefix={getSenderPrefix(t, conversation)}
      kind={kind}
      accessory={
        UNDOWNLOADED_STATES.includes(downloadState) && (
          <DataChip kind="download" byteCount={details.sizeBytes} />
        )
      }
    >
      {describeContent(lastMessage)}
    </PreviewLine>
  );
}
