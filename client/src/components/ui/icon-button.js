import { Icon } from './icon';
import { Touchable } from './touchable';

export function IconButton({ icon, label, color, size, className = '', onPress, ...props }) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      onPress={() => onPress()}
      {...props}
    >
      <Icon as={icon} color={color} size={size} />
    </Touchable>
  );
}
