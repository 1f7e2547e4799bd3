import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from './picture';

/** Shows the whole picture, centred. Its frame has its proportions, so no white shows around it. */
export function FittedPicture({ uri, width, height }) {
  const { t } = useTranslation();
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const scale = Math.min(bounds.width / width, bounds.height / height);
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center"
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      <View style={{ width: width * scale, height: height * scale }}>
        <Picture uri={uri} label={t('media.kind.image')} allowDownscaling={false} />
      </View>
    </View>
  );
}
