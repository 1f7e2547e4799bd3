import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Header } from './header';
import { IconButton } from './icon-button';
import { Screen } from './screen';

/** A Screen for a self-contained task, with Close in place of Back. */
export function ModalScreen({ title, onClose, children }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header
        title={title}
        leading={<IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      />
      {children}
    </Screen>
  );
}
