import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { IconButton } from '../ui/icon-button';

export function SendButton({ label, disabled = false, onPress }) {
  return (
    <IconButton
      icon={ArrowUp}
      label={label}
      disabled={disabled}
      color={disabled ? 'text-muted' : 'on-primary'}
      className={disabled ? 'bg-surface-variant' : 'bg-primary'}
      onPress={onPress}
    />
  );
}
