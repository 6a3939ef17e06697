import { once } from 'node:events';
import { createServer } from 'node:http';
import { metresNorth } from '../support/teamOverHttp';
import { button, expect, openSection, test } from './support/fixtures';

test('a name with markup and templates stays text on the map', async ({ team, openApp }) => {
  const name = "<img src=x onerror=alert(1)> {{name}} $t(rules:id) O'Brien";
  await team.admin.addCustomer({ name, ...metresNorth(300) });
  const page = await openApp(team.admin);
  await openSection(page, 'Nearby map');

  await button(page.getByRole('group', { name: 'Map', exact: true }), name).click();

  await expect(button(page, /O'Brien.*Never visited/)).toContainText(name);
});

test('the content security policy blocks inline handlers and other origins', async ({
  server,
  page,
}) => {
  const otherServer = createServer((_request, response) => response.end());
  await once(otherServer.listen(0, '127.0.0.1').unref(), 'listening');
  await page.goto(server.url);

  await page.evaluate((url) => {
    window.violatedDirectives = new Set();
    document.addEventListener('securitypolicyviolation', ({ effectiveDirective }) =>
      window.violatedDirectives.add(effectiveDirective),
    );
    const html = `<img src="${url}" onerror="alert(1)"><script src="${url}"></script>
      <link rel="stylesheet" href="${url}"><iframe src="${url}"></iframe>`;
    document.body.append(document.createRange().createContextualFragment(html));
    fetch(url).catch(() => {});
  }, `http://127.0.0.1:${otherServer.address().port}/`);

  await expect
    .poll(() => page.evaluate(() => [...window.violatedDirectives].sort()))
    .toEqual([
      'connect-src',
      'frame-src',
      'img-src',
      'script-src-attr',
      'script-src-elem',
      'style-src-elem',
    ]);
  otherServer.close();
});
