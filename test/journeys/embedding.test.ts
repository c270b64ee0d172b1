import { hostSite } from '../../dev/host-site';
import { addField, publish } from './steps';
import { button, expect, link, test, textbox } from './support';

test('on another site, without third-party cookies, a form is created, placed and submitted', async ({
  page,
  context,
  server,
  office,
}) => {
  const { api } = office.admin;
  const { token } = await api('POST /api-tokens', {
    body: { name: 'CMS', groupIds: [], roleId: await office.roleId('Administrator') },
  });
  await using site = hostSite(server.url, token);
  const origin = (await site.listen({ host: '127.0.0.1', port: 0 })).replace(
    '127.0.0.1',
    'localhost',
  );
  await api('PUT /designer-origins', { body: { origins: [origin] } });
  const browser = await context.newCDPSession(page);
  await browser.send('Network.enable');
  await browser.send('Network.setCookieControls', {
    enableThirdPartyCookieRestriction: true,
    disableThirdPartyCookieMetadata: true,
    disableThirdPartyCookieHeuristics: true,
  });

  await page.goto(origin);
  const frame = page.frameLocator('iframe').locator('body');
  await button(frame, 'New form').click();
  await expect(link(frame, 'Settings')).toHaveCount(0);
  await textbox(frame, 'Name').fill('Pothole');
  await button(frame, 'Create form').click();
  await addField(frame, 'Text', 'Street');
  await frame.getByRole('switch', { name: 'Required' }).click();
  await button(frame, 'Default value').click();
  await frame.getByRole('switch', { name: /^The link may fill/ }).click();
  await publish(frame);
  await button(frame, 'Use this form').click();

  await page.waitForURL(/page/);
  await page.goto(`${page.url()}&prefill=street%3DHigh+Street`);
  await expect(textbox(frame, 'Street')).toHaveValue('High Street');
  await expect
    .poll(() => frame.evaluate(() => Math.abs(innerHeight - document.documentElement.offsetHeight)))
    .toBeLessThan(3);
  await button(frame, 'Submit').click();
  await expect(page.locator('output')).toContainText('-POT-000001');
});
