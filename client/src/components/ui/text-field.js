import { useState } from 'react';
import { View } from 'react-native';

import { Input } from './input';
import { LEFT_TO_RIGHT_STYLE, Text } from './text';
import { useAnnouncement } from '../../hooks/use-announcement';

const LEFT_ALIGNED_STYLE = { textAlign: 'left', writingDirection: 'ltr' };

export function getFieldClassName({ isInvalid, isFocused }) {
  if (isInvalid) return 'border-2 border-error bg-surface';
  if (isFocused) return 'border-2 border-primary bg-surface';
  return 'border-2 border-surface-variant bg-surface-variant';
}

/**
 * A labelled input. `error` replaces `hint` below it; `leading` and `trailing` sit inside it.
 * `isLeftToRight` exempts the frame and its content from a right-to-left layout.
 */
export function TextField({
  label,
  isLabelHidden,
  isLeftToRight,
  hint,
  error,
  leading,
  trailing,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  const frame = getFieldClassName({ isInvalid: Boolean(error), isFocused });
  const note = error || hint;
  useAnnouncement(error);
  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text variant="small" weight="600" color="text-muted" className="px-1">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-3 rounded-2xl px-3.5 ${frame}`}
        style={isLeftToRight && LEFT_TO_RIGHT_STYLE}
      >
        {leading}
        <Input
          aria-label={label}
          className="min-h-[52px] min-w-0 flex-1"
          style={isLeftToRight && LEFT_ALIGNED_STYLE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...props}
        />
        {trailing}
      </View>
      {note ? (
        <Text variant="small" color={error ? 'error' : 'text-muted'} className="px-1">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
