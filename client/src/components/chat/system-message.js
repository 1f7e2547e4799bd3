import { useTranslation } from 'react-i18next';

import { describeMessage } from './describe-message';
import { Text } from '../ui/text';

export function SystemMessage({ message, conversation }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="text-muted" className="px-6 py-1 text-center">
      {describeMessage(t, message, conversation)}
    </Text>
  );
}
