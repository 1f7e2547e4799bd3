import '../../src/lang/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import EventEmitter from 'eventemitter3';
import i18next from 'i18next';
import { I18nManager } from 'react-native';

import { createNativeAdapters } from '../../src/adapters';
import { localization } from '../../src/adapters/localization';
import { listCountries } from '../../src/components/phone-number/countries';
import { bindLanguage, bindLayoutDirection } from '../../src/lang/bind-language';
import { createFormatters } from '../../src/lang/formatters';
import { LANGUAGE_NAMES } from '../../src/lang/languages';
import { dataErased } from '../../src/redux/account-slice';
import { settingsChanged } from '../../src/redux/settings-slice';
import { createPersistedStore } from '../../src/redux/store';
import { startRuntime } from '../../src/runtime';

const ARABIC = { languageCode: 'ar', languageTag: 'ar-EG' };
const FRENCH = { languageCode: 'fr', languageTag: 'fr-FR' };

/** Starts the language bindings as a new process would, on the settings that are stored. */
async function startProcess({ locale, layoutDirection = 'ltr', isForeground = true }) {
  i18next.off('languageChanged');
  const events = new EventEmitter();
  const getLocales = jest.fn(() => [locale]);
  const reloadApp = jest.fn();
  const adapters = {
    localization: { ...localization, getLocales, layoutDirection, reloadApp },
    appState: {
      subscribe(listener) {
        events.on('foreground', listener);
        listener(isForeground);
      },
    },
  };
  const { store, persistor } = await createPersistedStore();
  bindLanguage({ adapters, store });
  bindLayoutDirection({ adapters, store, persistor, account: new EventEmitter() });
  await persistor.flush();

  function enterForeground() {
    events.emit('foreground', true);
    return persistor.flush();
  }

  return { store, persistor, getLocales, reloadApp, enterForeground };
}

beforeEach(() => AsyncStorage.clear());

describe('the layout direction', () => {
  test('is reloaded once, even if the reload does not change it', async () => {
    const firstProcess = await startProcess({ locale: ARABIC });
    await firstProcess.enterForeground();
    expect(firstProcess.reloadApp).toHaveBeenCalledTimes(1);
    const secondProcess = await startProcess({ locale: ARABIC });
    expect(secondProcess.reloadApp).not.toHaveBeenCalled();
  });

  test('is reloaded on each later change', async () => {
    await startProcess({ locale: ARABIC });
    const french = await startProcess({ locale: FRENCH, layoutDirection: 'rtl' });
    const arabic = await startProcess({ locale: ARABIC });
    expect(french.reloadApp).toHaveBeenCalledTimes(1);
    expect(arabic.reloadApp).toHaveBeenCalledTimes(1);
  });

  test('is not reloaded until the app is in the foreground', async () => {
    const { reloadApp, enterForeground } = await startProcess({
      locale: ARABIC,
      isForeground: false,
    });
    expect(reloadApp).not.toHaveBeenCalled();
    await enterForeground();
    expect(reloadApp).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['rtl', true],
    ['ltr', false],
  ])('%s overrides the direction of the phone', (direction, isRtl) => {
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    localization.saveLayoutDirection(direction);
    expect(allowRtl).toHaveBeenLastCalledWith(isRtl);
    expect(forceRtl).toHaveBeenLastCalledWith(isRtl);
  });
});

describe('the language', () => {
  test('follows a change on the phone when the app returns', async () => {
    const { getLocales, enterForeground } = await startProcess({ locale: FRENCH });
    getLocales.mockReturnValue([ARABIC]);
    await enterForeground();
    expect(i18next.t('chats.title')).toBe('الدردشات');
  });

  test('outlasts an erasure of the account', async () => {
    const { store, persistor } = await startProcess({ locale: FRENCH });
    store.dispatch(settingsChanged({ language: 'es' }));
    store.dispatch(dataErased());
    await persistor.flush();
    expect(i18next.t('settings.title')).toBe('Ajustes');
  });

  test('is the stored one in a start without a screen', async () => {
    const { store, persistor } = await createPersistedStore();
    store.dispatch(settingsChanged({ language: 'fr' }));
    await persistor.flush();
    const { account } = await startRuntime(() => createNativeAdapters('https://pipit.example'));
    await account.close();
    expect(i18next.t('notifications.hiddenBody', { count: 2 })).toBe('2 nouveaux messages');
  });
});

test.each([
  ['fr', 'formatBytes', [1_500_000], '1,5 Mo'],
  ['fr', 'formatMoney', [250, 'EUR'], '2,50\u00A0€'],
  ['ar-EG', 'formatMoney', [250, 'USD'], '\u200F٢٫٥٠\u00A0\u2068US$\u2069'],
  ['es', 'formatMonth', [Date.UTC(2027, 0, 15)], 'enero'],
  ['ar-EG', 'formatDuration', [65], '١:٠٥'],
  ['ar-MA', 'formatDuration', [65], '1:05'],
])('in %s, %s(%j) is %s', (locale, name, args, expected) => {
  expect(createFormatters(locale, i18next.getFixedT(locale))[name](...args)).toBe(expected);
});

test.each(Object.keys(LANGUAGE_NAMES))('every country has a name in %s', async (language) => {
  await i18next.changeLanguage(language);
  expect(listCountries().filter(({ name }) => !name)).toEqual([]);
});
