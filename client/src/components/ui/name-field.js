import { useTranslation } from 'react-i18next';

import { Text } from './text';
import { TextField } from './text-field';
import { useFormat } from '../../hooks/use-format';
import { countGraphemes, isWithinLimit, normalizeName } from '../../utils/text';

/** A TextField that counts characters against `limit`. Longer text is flagged, never cut. */
export function NameField({ value, limit, error, ...props }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const name = normalizeName(value);
  const isTooLong = !isWithinLimit(name, limit);
  return (
    <TextField
      value={value}
      autoCapitalize="words"
      returnKeyType="done"
      error={isTooLong ? t('profile.nameTooLong', { maxLength: limit.maxLength }) : error}
      trailing={
        <Text variant="caption" color={isTooLong ? 'error' : 'text-muted'}>
          {formatNumber(countGraphemes(name))}/{formatNumber(limit.maxLength)}
        </Text>
      }
      {...props}
    />
  );
}
