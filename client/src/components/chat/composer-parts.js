import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMessage } from './describe-message';
import { QuoteCard } from './quote';
import { MESSAGE_TEXT_LIMIT } from '../../constants/limits';
import { useFormat } from '../../hooks/use-format';
import { Banner } from '../ui/banner';
import { IconButton } from '../ui/icon-button';
import { Input } from '../ui/input';

/** The pill-shaped text field. `children` sit at its end, and other props go to its Input. */
export function MessageField({ children, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row items-end rounded-[22px] bg-surface-variant">
      <Input
        multiline
        aria-label={t('conversation.message')}
        placeholder={t('conversation.message')}
        className={`max-h-[132px] min-h-11 flex-1 py-[11px] ps-4 leading-[22px] ${children ? '' : 'pe-4'}`}
        {...inputProps}
      />
      {children}
    </View>
  );
}

export function TooLongBanner({ isVisible }) {
  const { t } = useTranslation();
  const maxLength = useFormat().formatNumber(MESSAGE_TEXT_LIMIT.maxLength);
  return (
    <Banner isVisible={isVisible} tone="error" message={t('conversation.tooLong', { maxLength })} />
  );
}

/** Shows the `message` that is being answered or edited. */
export function TargetBar({ title, message, cancelLabel, onCancel }) {
  const { t } = useTranslation();
  return (
    <QuoteCard title={title} text={describeMessage(t, message)}>
      <IconButton
        icon={X}
        size={18}
        color="text-muted"
        label={cancelLabel}
        className="-my-1 -me-2"
        onPress={onCancel}
      />
    </QuoteCard>
  );
}
