import { expect, test } from '@jest/globals';
import { i18n } from '../../src/i18n';
import { saveLanguageChoice } from '../../src/services/language';
import { phone, START_POSITION } from './support/fakePhone';
import { launchApp } from './support/launchApp';
import { emitPosition } from './support/native/location';

test('the headless task applies the stored language on a locked phone', async () => {
  const { locator, tracker, secureStorage } = launchApp();
  await saveLanguageChoice(secureStorage, 'es');
  await locator.requestPermission();
  await tracker.start({ title: 'Title', body: 'Body' });

  phone.isLocked = true;
  launchApp(undefined, { isHeadless: true });
  await emitPosition(START_POSITION);
  expect(i18n.language).toBe('es-US');
});
