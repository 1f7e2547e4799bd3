import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  filled: { fill: 'bg-primary', color: 'on-primary' },
  tonal: { fill: 'bg-primary-container', color: 'on-primary-container' },
  text: { fill: 'bg-transparent', color: 'primary' },
  destructive: { fill: 'bg-error-container', color: 'error' },
  disabled: { fill: 'bg-surface-variant', color: 'text-muted' },
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isCompact = false,
  isLoading = false,
  disabled = false,
  className = '',
  onPress,
  ...props
}) {
  const { fill, color } = VARIANTS[disabled ? 'disabled' : variant];
  const size = isCompact ? 'min-h-11 px-4' : 'min-h-[52px] px-6';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={`flex-row items-center justify-center gap-2 rounded-2xl py-2 ${size} ${fill} ${className}`}
      onPress={() => onPress()}
      {...props}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon as={icon} color={color} size={isCompact ? 18 : 20} />
      )}
      <Text
        variant={isCompact ? 'small' : 'body'}
        weight="600"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
