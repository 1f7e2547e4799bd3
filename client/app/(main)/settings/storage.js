import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearMediaSheet } from '../../../src/components/settings/clear-media-sheet';
import { StorageList } from '../../../src/components/settings/storage-list';
import { Header } from '../../../src/components/ui/header';
import { Presence } from '../../../src/components/ui/presence';
import { Screen } from '../../../src/components/ui/screen';

export default function StorageScreen() {
  const { t } = useTranslation();
  const [clearRequest, setClearRequest] = useState(null);
  return (
    <Screen className="bg-background">
      <Header title={t('settings.storage.title')} />
      <StorageList onClear={(conversation) => setClearRequest({ conversation })} />
      <Presence>
        {clearRequest && (
          <ClearMediaSheet
            conversation={clearRequest.conversation}
            onClose={() => setClearRequest(null)}
          />
        )}
      </Presence>
    </Screen>
  );
}
