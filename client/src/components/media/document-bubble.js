import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TransferButton } from './transfer-button';
import { TransferChip } from './transfer-chip';
import { TransferNote } from './transfer-note';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAttachment } from '../../hooks/use-attachment';
import { useAdapters } from '../../hooks/use-runtime';
import { getFileExtension } from '../../utils/file-name';
import { BodyText } from '../chat/body-text';
import { Bubble, getBubbleAppearance } from '../chat/bubble';
import { MessageMeta } from '../chat/message-meta';
import { STATUS_TONES } from '../chat/status-icon';
import { ErrorBanner } from '../ui/banner';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const FILE_TILE = { icon: FileText, fill: 'bg-primary-container', color: 'on-primary-container' };
const TILES_BY_STATE = {
  loading: FILE_TILE,
  ready: FILE_TILE,
  expired: { icon: FileX, fill: 'bg-surface-variant', color: 'text-muted' },
};

function DocumentTile({ transfer }) {
  const tile = TILES_BY_STATE[transfer.state];
  if (!tile) return <TransferButton transfer={transfer} />;
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-xl ${tile.fill}`}>
      <Icon as={tile.icon} color={tile.color} />
    </View>
  );
}

function DocumentSummary({ message, transfer }) {
  const { fileName } = message.details;
  const { textColor, tone } = getBubbleAppearance(message);
  const mutedColor = STATUS_TONES[tone].color;
  const fileType = getFileExtension(fileName).slice(1).toUpperCase();
  return (
    <View className="flex-row items-center gap-3">
      <DocumentTile transfer={transfer} />
      <View className="flex-1 gap-1">
        <Text variant="small" weight="600" color={textColor} numberOfLines={2}>
          {fileName}
        </Text>
        <TransferNote transfer={transfer} color={mutedColor} />
        <View className="flex-row flex-wrap items-center gap-1">
          {fileType !== '' && (
            <Text variant="caption" color={mutedColor}>
              {fileType}
            </Text>
          )}
          {transfer.state !== 'expired' && <TransferChip message={message} transfer={transfer} />}
          <View className="grow items-end">
            <MessageMeta message={message} tone={tone} />
          </View>
        </View>
      </View>
    </View>
  );
}

function OpenDocumentButton({ attachment, fileName, children }) {
  const { t } = useTranslation();
  const { fileExport } = useAdapters();
  const sharing = useAsyncAction(() => fileExport.shareFile(attachment, fileName));
  return (
    <>
      <Touchable accessibilityHint={t('media.open.document')} onPress={() => sharing.run()}>
        {children}
      </Touchable>
      <ErrorBanner error={sharing.error} className="mt-2" />
    </>
  );
}

export function DocumentBubble({ message, isContinuation }) {
  const transfer = useAttachment(message);
  const summary = <DocumentSummary message={message} transfer={transfer} />;
  return (
    <Bubble
      message={message}
      isContinuation={isContinuation}
      widthClassName="w-72"
      className="p-2.5"
    >
      {transfer.state === 'ready' ? (
        <OpenDocumentButton
          key={message.id}
          attachment={transfer.attachment}
          fileName={message.details.fileName}
        >
          {summary}
        </OpenDocumentButton>
      ) : (
        summary
      )}
      {message.body ? (
        <BodyText
          text={message.body}
          color={getBubbleAppearance(message).textColor}
          className="mt-2"
        />
      ) : null}
    </Bubble>
  );
}
