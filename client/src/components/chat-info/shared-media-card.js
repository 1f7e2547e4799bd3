import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PictureTile } from './picture-tile';
import { useFormat } from '../../hooks/use-format';
import { DOCUMENT_KINDS, PICTURE_KINDS, useSharedMedia } from '../../hooks/use-shared-media';
import { Card, MenuRow } from '../ui/card';

const THUMBNAIL_COUNT = 4;

/** Shows the conversation's latest pictures, and leads to all of its stored files. */
export function SharedMediaCard({ conversationId }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { data: pictures } = useSharedMedia(conversationId, PICTURE_KINDS);
  const { data: documents } = useSharedMedia(conversationId, DOCUMENT_KINDS);
  const latestPictures = pictures?.slice(-THUMBNAIL_COUNT).reverse() ?? [];
  return (
    <Card>
      <MenuRow
        hasChevron
        icon={ImageIcon}
        label={t('sharedMedia.title')}
        value={pictures && documents && formatNumber(pictures.length + documents.length)}
        onPress={() => router.navigate(`/chats/${conversationId}/shared-media`)}
      />
      {latestPictures.length > 0 && (
        <View className="flex-row px-3.5 pb-3.5">
          {latestPictures.map((message) => (
            <PictureTile key={message.id} message={message} className="w-1/4" />
          ))}
        </View>
      )}
    </Card>
  );
}
