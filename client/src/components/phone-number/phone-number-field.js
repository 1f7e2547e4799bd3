import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeCountry } from './countries';
import { CountryPicker } from './country-picker';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { Touchable } from '../ui/touchable';

/** A country button above a number field. `input` comes from usePhoneNumberInput. */
export function PhoneNumberField({ input, error, ...props }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const country = describeCountry(input.country);
  const isInternational = /^\D*(\+|00)/.test(input.text);

  function selectCountry(code) {
    input.setCountry(code);
    setIsPickerOpen(false);
  }

  return (
    <View className="gap-2">
      <Touchable
        aria-label={t('phoneNumber.country', { country: country.name })}
        className="min-h-14 flex-row items-center gap-3 rounded-2xl bg-surface-variant px-4"
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="title">{country.flag}</Text>
        <Text weight="500" className="flex-1">
          {country.name}
        </Text>
        <Icon as={ChevronDown} color="text-muted" size={20} />
      </Touchable>
      <TextField
        isLabelHidden
        isLeftToRight
        label={t('phoneNumber.label')}
        placeholder={t('phoneNumber.label')}
        inputMode="tel"
        value={input.text}
        onChangeText={input.changeText}
        error={input.isInvalid ? t('errors.invalid_phone_number') : error}
        leading={
          !isInternational && (
            <View className="border-e border-border pe-3">
              <Text weight="500">{country.callingCode}</Text>
            </View>
          )
        }
        {...props}
      />
      {isPickerOpen && (
        <CountryPicker
          selectedCode={input.country}
          onSelect={selectCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
