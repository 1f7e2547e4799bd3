import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export const localization = {
  /** Returns the phone's languages as `{ languageCode, languageTag }`, most preferred first. */
  getLocales: () => getLocales(),

  layoutDirection: I18nManager.isRTL ? 'rtl' : 'ltr',

  /** Sets the `layoutDirection` of the next start or reload, whatever the phone's language is. */
  saveLayoutDirection(direction) {
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },

  reloadApp: () => reloadAppAsync('The layout direction changed'),
};
