import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** Lets a list's last row scroll clear of a FloatingButton. */
export const FLOATING_BUTTON_CLEARANCE = { paddingBottom: 92 };

const SHADOW_STYLE = { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.22)' };

/** A screen's main action, over its bottom corner. `isExtended` shows the label. */
export function FloatingButton({ icon, label, isExtended = false, onPress }) {
  return (
    <Touchable
      aria-label={label}
      className="absolute bottom-4 end-4 min-h-[60px] flex-row items-center gap-2.5 rounded-[22px] rounded-bl-tail bg-primary px-[18px]"
      style={SHADOW_STYLE}
      onPress={() => onPress()}
    >
      <Icon as={icon} color="on-primary" size={24} />
      {isExtended && (
        <Text weight="600" color="on-primary">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
