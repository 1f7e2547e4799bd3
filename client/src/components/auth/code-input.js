import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../constants/limits';
import { normalizeDigits } from '../../utils/text';
import { Input } from '../ui/input';
import { LEFT_TO_RIGHT_STYLE, Text } from '../ui/text';
import { getFieldClassName } from '../ui/text-field';

// iOS sends no touches to a view that is fully transparent.
const INVISIBLE_STYLE = { color: 'transparent', opacity: 0.02 };

/** Six boxes under one invisible input, so that paste and SMS autofill work. */
export function CodeInput({ code, isInvalid, onChangeCode }) {
  const { t } = useTranslation();

  function handleChangeText(text) {
    const digits = normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits !== code) onChangeCode(digits);
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2" style={LEFT_TO_RIGHT_STYLE}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`min-h-[60px] flex-1 items-center justify-center rounded-2xl ${getFieldClassName({ isInvalid, isFocused: index === code.length })}`}
          >
            <Text variant="headline" weight="600">
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <Input
        autoFocus
        caretHidden
        aria-label={t('verifyCode.label')}
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onChangeText={handleChangeText}
        className="absolute inset-0"
        style={INVISIBLE_STYLE}
      />
    </View>
  );
}
