import { useLocalSearchParams } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DialOutDisabled } from '../../src/components/dial-out/dial-out-disabled';
import { Dialler } from '../../src/components/dial-out/dialler';
import { NumberPicker } from '../../src/components/dial-out/number-picker';
import { Header } from '../../src/components/ui/header';
import { IconButton } from '../../src/components/ui/icon-button';
import { Screen } from '../../src/components/ui/screen';
import { useDialler } from '../../src/hooks/use-dialler';

export default function DialOutScreen() {
  const { t } = useTranslation();
  const { number = '' } = useLocalSearchParams();
  const dialler = useDialler(String(number));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectNumber(savedNumber) {
    setIsPickerOpen(false);
    dialler.enterText(savedNumber);
  }

  if (dialler.credit?.isDialOutEnabled === false) {
    return <DialOutDisabled title={t('dialOut.title')} />;
  }
  return (
    <Screen>
      <Header title={t('dialOut.title')}>
        <IconButton
          icon={ClipboardPaste}
          label={t('dialOut.paste')}
          onPress={dialler.pasteNumber}
        />
        <IconButton
          icon={BookUser}
          label={t('dialOut.chooseContact')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Header>
      <Dialler dialler={dialler} />
      {isPickerOpen && (
        <NumberPicker onSelect={selectNumber} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
