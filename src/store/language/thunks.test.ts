import { selectLanguagePreference } from './slice';
import { chooseLanguage, loadLanguage } from './thunks';
import { createTestStore } from '../../../test/createTestStore';
import { createTestServices, type TestServices } from '../../../test/fakes/createTestServices';
import { formatTimeOfDay } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { appForegrounded } from '../appEvents';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function launchApp() {
  const { store } = createTestStore(services);
  await store.dispatch(loadLanguage());
  return store;
}

function failStorageWrites() {
  jest.spyOn(services.preferenceStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
}

describe('at start-up', () => {
  test('an English phone does not restart', async () => {
    await launchApp();
    expect(services.locale.restartApp).not.toHaveBeenCalled();
  });

  test('a right-to-left phone in an unsupported language restarts left to right', async () => {
    Object.assign(services.locale, { languageCodes: ['ur'], layoutDirection: 'rtl' });
    await launchApp();
    expect(services.locale.restartApp.mock.calls).toEqual([['ltr']]);
  });

  test('times follow the phone’s clock format', async () => {
    services.locale.is24HourClock = false;
    await launchApp();
    expect(formatTimeOfDay('18:30')).toBe('6:30\u00a0pm');
  });
});

describe('an Arabic phone', () => {
  beforeEach(() => {
    services.locale.languageCodes = ['ar'];
  });

  test('starts in Arabic', async () => {
    await launchApp();
    expect(i18n.t('common.tabs.today')).toBe('اليوم');
  });

  test('restarts once if its layout is left to right', async () => {
    await launchApp();
    await launchApp();
    expect(services.locale.restartApp.mock.calls).toEqual([['rtl']]);
  });

  test('does not repeat a restart that had no effect', async () => {
    services.locale.restartApp.mockResolvedValue();
    await launchApp();
    await launchApp();
    expect(services.locale.restartApp).toHaveBeenCalledTimes(1);
  });

  test('restarts again if the direction is lost after a successful restart', async () => {
    await launchApp();
    await launchApp();
    services.locale.layoutDirection = 'ltr';
    await launchApp();
    expect(services.locale.restartApp).toHaveBeenCalledTimes(2);
  });

  test('starts without a restart if the attempt cannot be stored', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    failStorageWrites();
    await launchApp();
    expect(services.locale.restartApp).not.toHaveBeenCalled();
  });
});

describe('choosing', () => {
  test('another language restarts in its direction', async () => {
    await (await launchApp()).dispatch(chooseLanguage('ar'));
    expect(services.locale.restartApp.mock.calls).toEqual([['rtl']]);
  });

  test('a language lasts across a restart', async () => {
    await (await launchApp()).dispatch(chooseLanguage('ar'));
    const store = await launchApp();
    expect([selectLanguagePreference(store.getState()), i18n.language]).toEqual(['ar', 'ar']);
  });

  test('the active language does not restart', async () => {
    await (await launchApp()).dispatch(chooseLanguage('en'));
    expect(services.locale.restartApp).not.toHaveBeenCalled();
  });

  test('a language that cannot be stored does not restart', async () => {
    const store = await launchApp();
    failStorageWrites();
    await expect(store.dispatch(chooseLanguage('ar'))).rejects.toThrow('disk is full');
    expect(services.locale.restartApp).not.toHaveBeenCalled();
  });
});

test('a new clock format applies on the return to the app', async () => {
  const store = await launchApp();
  services.locale.is24HourClock = false;
  store.dispatch(appForegrounded());
  expect(formatTimeOfDay('06:30')).toBe('6:30\u00a0am');
});
