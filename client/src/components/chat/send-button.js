import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { IconButton } from '../ui/icon-button';

export function SendButton({ icon = ArrowUp, label, disabled = false, onPress }) {
  return (
    <IconButton
      icon={icon}
      label={label}
      disabled={disabled}
      color={disabled ? 'text-muted' : 'on-primary'}
      className={disabled ? 'bg-surface-variant' : 'bg-primary'}
      onPress={onPress}
    />
  );
}
