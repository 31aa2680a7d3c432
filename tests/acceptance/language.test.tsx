import { act, fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';
import { loadLocale } from '@/i18n/loadLocale';
import type { Language } from '@/storage/languages';
import { ADA } from '@tests/support/annotatedFile';
import { computeSha256 } from '@tests/support/createTestFileServices';
import { createTestServices, injectFailure } from '@tests/support/createTestServices';
import { openPersonDetails } from '@tests/support/peopleActions';
import {
  pickFile,
  pressButton,
  pressTab,
  renderApp,
  renderAppWithFile,
  restartApp,
} from '@tests/support/renderApp';

const FILE = { people: { I1: { ...ADA, birthDate: '12 MAR 1904', deathDate: '2 FEB 1989' } } };

/** Reads the catalog itself, so that the result does not depend on the active language. */
function getMessage(language: Language, path: string): string {
  return path.split('.').reduce((messages, key) => messages[key], loadLocale(language).catalog);
}

async function launchWithDeviceLocales(...tags: string[]) {
  const services = createTestServices();
  services.setDeviceLocales(...tags);
  return renderApp(services);
}

async function openSettings() {
  await pressTab('More');
  await pressButton(/Settings/);
}

async function chooseLanguage(currentName: string | RegExp, name: string | RegExp) {
  await pressButton(currentName);
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

function expectLanguage(language: Language) {
  expect(i18n.language).toBe(language);
  expect(
    screen.getByLabelText(getMessage(language, 'common.tabs.People'), {
      includeHiddenElements: true,
    }),
  ).toBeTruthy();
}

describe('without a choice', () => {
  test('the first supported device language is used', async () => {
    await launchWithDeviceLocales('nl-BE', 'fr-BE', 'de-DE');

    expectLanguage('fr');
  });

  test('English is used when no device language is supported', async () => {
    await launchWithDeviceLocales('ja-JP');

    expectLanguage('en');
  });

  test('a change of the device language applies at once', async () => {
    const services = await renderApp();

    await act(() => services.setDeviceLocales('de-AT'));

    expectLanguage('de');
  });

  test('the selector lists the device language first and selects it', async () => {
    await renderApp();
    await openSettings();

    await pressButton(/Device language/);

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Device language/);
    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  test('unreadable storage is reported in the device language', async () => {
    const services = createTestServices();
    services.setDeviceLocales('fr-FR');
    injectFailure(services.keyValueStorage, 'getItems');

    await renderApp(services);

    expect(screen.getByText(getMessage('fr', 'storage.readProblems.readError'))).toBeOnTheScreen();
  });
});

describe('a chosen language', () => {
  async function launchAndChooseFrench() {
    const services = await renderApp();
    await openSettings();
    await chooseLanguage(/Device language/, 'Français');
    return services;
  }

  test('applies at once, and Settings stays open', async () => {
    await launchAndChooseFrench();

    expectLanguage('fr');
    expect(screen.getByText(getMessage('fr', 'settings.deleteAll.title'))).toBeOnTheScreen();
  });

  test('persists after a restart', async () => {
    const services = await launchAndChooseFrench();

    await restartApp(services);

    expectLanguage('fr');
  });

  test('overrides a change of the device language', async () => {
    const services = await launchAndChooseFrench();

    await act(() => services.setDeviceLocales('de-DE'));

    expectLanguage('fr');
  });

  test('is replaced by choosing the device language', async () => {
    await launchAndChooseFrench();

    await chooseLanguage(/Français/, new RegExp(getMessage('fr', 'settings.language.system')));

    expectLanguage('en');
  });

  test('is deleted with all app data, which is confirmed in the device language', async () => {
    await launchAndChooseFrench();

    await fireEvent.press(screen.getByText(getMessage('fr', 'settings.deleteAll.title')));
    await pressButton(getMessage('fr', 'settings.deleteAll.confirm'));

    expect(await screen.findByText('All app data deleted')).toBeOnTheScreen();
    expectLanguage('en');
  });
});

describe('a change of language on Person details', () => {
  test('translates formatted dates', async () => {
    const services = await renderAppWithFile(FILE);
    await openPersonDetails('Ada Cole');
    await screen.findAllByText(/March/);

    await act(() => services.setDeviceLocales('fr-FR'));

    const monthName = getMessage('fr', 'dates.months.2');
    expect(await screen.findAllByText(new RegExp(monthName))).not.toHaveLength(0);
  });

  test('keeps an unsaved note', async () => {
    const services = await renderAppWithFile(FILE);
    await openPersonDetails('Ada Cole');
    await fireEvent.changeText(await screen.findByLabelText('Your note'), 'Order the certificate');

    await act(() => services.setDeviceLocales('fr-FR'));

    expect(await screen.findByDisplayValue('Order the certificate')).toBeOnTheScreen();
  });
});

test('an import continues through a change of language', async () => {
  const services = await renderApp();
  const hash = Promise.withResolvers<string>();
  jest.spyOn(services.hashing, 'computeSha256').mockReturnValueOnce(hash.promise);
  await pickFile(services, FILE);

  await act(() => services.setDeviceLocales('fr-FR'));
  hash.resolve(computeSha256('content'));

  expect(await screen.findByLabelText(getMessage('fr', 'tree.views.change'))).toBeOnTheScreen();
});

test('the removal of a file can be undone after a change of language', async () => {
  const services = await renderAppWithFile(FILE);
  await pressTab('Home');
  await fireEvent(screen.getByRole('button', { name: /family\.ged/ }), 'accessibilityAction');

  await act(() => services.setDeviceLocales('fr-FR'));
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /family\.ged/ })).toBeVisible();
});
