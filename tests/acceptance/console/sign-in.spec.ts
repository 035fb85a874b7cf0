import { ConsolePage } from './console-page';
import { DEMO, expect, fillSignIn, rowsOf, test } from './fixtures';

test('sign-in returns to the page asked for, renews itself, and sign-out ends it', async ({
  page,
  office,
}) => {
  const desk = await new ConsolePage(page).signIn(DEMO.admin, DEMO.password, '/products/p-1');
  await expect(desk.title).toHaveText('Chaskaa Zeera Biscuits Family Pack');

  await test.step('an hour later the access token is renewed without a question', async () => {
    await page.clock.setSystemTime(Date.now() + 61 * 60_000);
    const renewal = page.waitForResponse('**/oidc/token');
    await desk.goTo('Users');
    expect((await renewal).request().postData()).toContain('grant_type=refresh_token');
    await expect(desk.row(DEMO.booker)).toBeVisible();
  });

  await page.getByRole('banner').getByRole('button').last().click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await page.waitForURL('**/sign-in/*');
  const { sessions } = await office.ok('GET', '/users/admin/access');
  expect(sessions.map(({ kind }: { kind: string }) => kind)).toEqual(['token']);

  await test.step('a booker is turned away', async () => {
    await fillSignIn(page, DEMO.booker);
    await expect(page.getByRole('alert')).toContainText(/admin/i);
  });

  await test.step('an admin who is deactivated while signed in is told why', async () => {
    await office.save('users', 'inactive', { role: 'admin', active: true });
    await fillSignIn(page, DEMO.inactive);
    await expect(desk.menu).toBeVisible();
    await office.save('users', 'inactive', { active: false });
    await page.reload();
    await expect(page.getByText('This account is inactive')).toBeVisible();
  });
});

test('a form keeps its text through a lost reply, an outage and an ended session', async ({
  desk,
  page,
  context,
  office,
}) => {
  const submit = () => desk.press('Save');
  await desk.open('/customers/new');
  await desk.fill({ Name: 'Patient Stores', 'Amount owed': '700' });

  await test.step('leaving asks first', async () => {
    const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
    await desk.goTo('Products');
    await question;
    await expect(desk.field('Name')).toHaveValue('Patient Stores');
  });

  await test.step('the session ends, and is begun again in another tab', async () => {
    const { sessions } = await office.ok('GET', '/users/admin/access');
    const own = sessions.find(({ kind }: { kind: string }) => kind === 'console');
    await office.ok('DELETE', `/sessions/${own.id}`);
    await submit();
    const opened = context.waitForEvent('page');
    await desk.press('Sign in');
    const tab = await opened;
    await fillSignIn(tab, DEMO.admin);
    await expect(new ConsolePage(tab).menu).toBeVisible();
    await tab.close();
  });

  await test.step('the save arrives but its reply is lost', async () => {
    await page.route('**/api/commands', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await submit();
    await expect(page.getByText('The server cannot be reached')).toBeVisible();
    expect(await rowsOf(office, 'customers', { q: 'Patient' })).toHaveLength(1);
  });

  await desk.save();
  expect(await rowsOf(office, 'customers', { q: 'Patient' })).toMatchObject([
    { balanceMinor: 70_000 },
  ]);

  await test.step('a list that cannot be read says so, and recovers', async () => {
    await desk.goTo('Users');
    await expect(desk.row(DEMO.booker)).toBeVisible();
    await context.setOffline(true);
    await desk.fill({ Search: 'booker' });
    await expect(page.getByText('The server cannot be reached')).toBeVisible();
    await context.setOffline(false);
    await desk.press('Try again');
    await expect(desk.row(DEMO.booker)).toBeVisible();
  });
});
