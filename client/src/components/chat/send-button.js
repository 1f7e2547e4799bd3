import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { IconButton } from '../ui/icon-button';

export function SendButton({ icon = ArrowUp, label, disabled = false, onPress }) {
  function handlePress() {
    impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <IconButton
      icon={icon}
      label={label}
      disabled={disabled}
      color={disabled ? 'text-muted' : 'on-primary'}
      className={disabled ? 'bg-surface-variant' : 'bg-primary'}
      onPress={handlePress}
    />
  );
}
