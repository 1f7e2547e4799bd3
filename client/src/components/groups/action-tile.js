import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** One of the equally wide buttons under the name on an info screen. */
export function ActionTile({ icon, label, onPress, ...props }) {
  return (
    <Touchable
      className="min-h-16 flex-1 items-center gap-1 rounded-card border border-card-border bg-surface px-0.5 py-[9px]"
      onPress={() => onPress()}
      {...props}
    >
      <Icon as={icon} color="primary" size={20} />
      <Text variant="small" weight="600" color="primary" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
