import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AttachmentSheet } from './attachment-sheet';
import { IconButton } from '../ui/icon-button';
import { Presence } from '../ui/presence';

export function AttachButton({ conversation }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton
        icon={Plus}
        label={t('media.attach')}
        color="primary"
        size={24}
        onPress={openSheet}
      />
      <Presence>
        {isSheetOpen && (
          <AttachmentSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />
        )}
      </Presence>
    </>
  );
}
