import { button, expect, field, openSection, shown } from '../browser/support/fixtures';
import { auditScreen } from './support/auditScreen';
import { test } from './support/sampleFixtures';

const selectOption = (page, name) => page.getByRole('radio', { name }).click();

function setBrowserLanguages(page, languageTags) {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value });
    dispatchEvent(new Event('languagechange'));
  }, languageTags);
}

async function openSpanishSection(page, name) {
  await button(page, 'Menú').click();
  await button(page.getByRole('navigation'), name).click();
}

test('the language follows the browser while the app runs', async ({ openApp }) => {
  const page = await openApp();
  await setBrowserLanguages(page, ['ca-ES', 'es', 'en']);
  await expect(button(page, 'Iniciar sesión')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es-ES');
});

test('a choice on Sign in keeps typed text, reaches the server and survives a reload', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(/401/);
  const page = await openApp();
  await field(page, 'Email').fill('nobody@example.com');
  await field(page, 'Password').fill('a wrong password');
  await button(page, 'Language').click();
  await selectOption(page, '简体中文');

  await button(page, '登录').click();
  await expect(shown(page, '邮箱或密码错误。')).toBeVisible();
  await page.reload();
  await expect(button(page, '登录')).toBeVisible();
});

test('dense screens pass the audit after a switch to Spanish in Settings', async ({
  openSampleApp,
}) => {
  const page = await openSampleApp('maya');
  await openSection(page, 'Settings');
  await button(page, /^Language/).click();
  await selectOption(page, 'Español');
  await expect(button(page, /^Idioma/)).toBeVisible();

  await button(page, 'Atrás').click();
  await openSpanishSection(page, 'Plan');
  await expect(shown(page, 'Paradas')).toBeVisible();
  await auditScreen(page, 'es-plan');

  await openSpanishSection(page, 'Clientes');
  await expect(shown(page, /^Visitado/).first()).toBeVisible();
  await auditScreen(page, 'es-customers');

  await openSpanishSection(page, /^Equipo/);
  await expect(shown(page, 'Visitas hoy')).toBeVisible();
  await auditScreen(page, 'es-team');
});

test('a prefilled price has the decimal comma of the locale', async ({ openSampleApp }) => {
  const page = await openSampleApp('maya');
  await page.goto('/app/products');
  await button(page, /^Aloe shampoo/).click();
  await setBrowserLanguages(page, ['es-AR']);
  await expect(field(page, 'Precio')).toHaveValue('16,40');
});
