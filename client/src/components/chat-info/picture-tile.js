import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePictureUri } from '../../hooks/use-attachment';
import { Picture } from '../media/picture';
import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';

/** A square thumbnail of a stored photo or video, which opens the viewer. */
export function PictureTile({ message, className = '' }) {
  const { t } = useTranslation();
  const { id, conversationId, kind, localPath } = message;
  const uri = usePictureUri(kind, localPath);
  return (
    <View className={`p-0.5 ${className}`}>
      <Touchable
        aria-label={t(`media.open.${kind}`)}
        className="aspect-square items-center justify-center overflow-hidden rounded-xl bg-surface-variant"
        onPress={() => router.push(`/chats/${conversationId}/viewer?messageId=${id}`)}
      >
        <View className="absolute inset-0">
          <Picture uri={uri} />
        </View>
        {kind === 'video' && (
          <View className="rounded-full bg-overlay p-2">
            <Icon as={Play} color="white" size={16} />
          </View>
        )}
      </Touchable>
    </View>
  );
}
