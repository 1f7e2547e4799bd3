import { getLocales } from 'expo-localization';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { useState } from 'react';

import { getPhoneCountry, parseTypedPhoneNumber } from '../utils/phone-number';

function getDeviceCountry() {
  const { regionCode } = getLocales()[0];
  return regionCode && isSupportedCountry(regionCode) ? regionCode : 'US';
}

/** Holds the state of a PhoneNumberField. `phoneE164` is null while the text is not a number. */
export function usePhoneNumberInput({ initialCountry, initialText = '' } = {}) {
  const [selectedCountry, setCountry] = useState(initialCountry ?? getDeviceCountry);
  const [text, setText] = useState(initialText);
  const [hasValidated, setHasValidated] = useState(false);
  const phoneE164 = parseTypedPhoneNumber(text, selectedCountry);

  return {
    text,
    phoneE164,
    country: (phoneE164 && getPhoneCountry(phoneE164)) ?? selectedCountry,
    isInvalid: hasValidated && !phoneE164,
    setCountry,
    changeText(nextText) {
      setText(nextText);
      setHasValidated(false);
    },
    /** Returns whether the number is valid, and shows the field's error if it is not. */
    validateNumber() {
      setHasValidated(true);
      return phoneE164 !== null;
    },
  };
}
