import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './icon';

/** The indicator of a row whose role is 'checkbox'. */
export function CheckMark({ isChecked }) {
  const fill = isChecked ? 'border-primary bg-primary' : 'border-outline bg-transparent';
  return (
    <View
      className={`h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px] ${fill}`}
    >
      {isChecked && <Icon as={Check} color="on-primary" size={14} strokeWidth={3} />}
    </View>
  );
}
