import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useCredit, useRate } from './use-credit';
import { useAccountContext } from './use-runtime';
import {
  convertToDialString,
  describeDialString,
  MAX_DIAL_STRING_LENGTH,
} from '../credit/dial-string';
import { getPhoneCountry } from '../utils/phone-number';

const EMERGENCY_REFUSAL = { code: 'emergency_number' };

/**
 * The state of the Dial-out screen. `refusal` says why the number cannot be called, and
 * `loadError` why the balance or the rate is missing. Each has a `code` under `errors`.
 */
export function useDialler(initialText) {
  const { budget, calls, dialOut, identity } = useAccountContext();
  const homeCountry = getPhoneCountry(identity.phoneE164);
  const [dialString, setDialString] = useState(() => convertToDialString(initialText, homeCountry));
  const [actionRefusal, setActionRefusal] = useState(null);
  const number = describeDialString(dialString, homeCountry);
  const { credit, error: creditError, retry: retryCredit } = useCredit();
  const { rate, error: rateError, retry: retryRate } = useRate(number.phoneE164);
  const rateRefusal = [403, 404].includes(rateError?.status) ? rateError : null;
  const numberRefusal = number.isEmergency ? EMERGENCY_REFUSAL : rateRefusal;
  const isLowBalance = Boolean(credit && rate) && credit.balanceMinor < rate.perMinuteMinor;

  function editDialString(update) {
    setActionRefusal(null);
    setDialString(update);
  }

  function enterText(text) {
    const converted = convertToDialString(text, homeCountry);
    if (converted) editDialString(converted);
    else setActionRefusal({ code: 'no_number_in_text' });
  }

  const dialNumber = () => dialOut.startCall(number.phoneE164, rate).catch(setActionRefusal);

  function startCall() {
    setActionRefusal(null);
    if (calls.isInProgress) setActionRefusal({ code: 'dial_out_in_progress' });
    else if (number.phoneE164) budget.requestCall('pstn', dialNumber);
    else setActionRefusal({ code: number.isShort ? 'short_number' : 'invalid_phone_number' });
  }

  // A call starts only once its price is on the screen.
  const isPriceUnknown = number.phoneE164 !== null && !(credit && rate);
  return {
    credit,
    number,
    rate,
    isLowBalance,
    isLoadingRate: number.phoneE164 !== null && !rate && !rateError,
    canCall: dialString !== '' && !numberRefusal && !isLowBalance && !isPriceUnknown,
    refusal: numberRefusal ?? actionRefusal,
    loadError: creditError ?? (rateRefusal ? null : rateError),
    retryLoad: creditError ? retryCredit : retryRate,
    appendKey: (key) => editDialString((text) => (text + key).slice(0, MAX_DIAL_STRING_LENGTH)),
    prependPlus: () => editDialString((text) => text.replace(/^\+?/, '+')),
    deleteKey: () => editDialString((text) => text.slice(0, -1)),
    clearNumber: () => editDialString(''),
    pasteNumber: async () => enterText(await getStringAsync().catch(() => '')),
    enterText,
    startCall,
  };
}
