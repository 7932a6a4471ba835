import type {Browser, Page} from '@playwright/test';
import type {Member} from './members';

/** Opens the app at `route`, signed in as `member`. */
export const openApp = async (page: Page, member: Member, route = '/') => {
  await page.goto('/favicon.svg');
  await page.evaluate(tokens => {
    localStorage.clear();
    localStorage.setItem('clasp.tokens', JSON.stringify(tokens));
    localStorage.setItem(
      'persist:clasp',
      JSON.stringify({auth: JSON.stringify({isSignedIn: true})}),
    );
  }, member.tokens);
  await page.goto(route);
};

/** Opens the app on a second device. Close it with `page.context().close()`. */
export const openSecondDevice = async (
  browser: Browser,
  member: Member,
  route = '/',
) => {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, member, route);
  return page;
};

/** Changes the browser's own font size setting, whose default is 16. */
export const setBrowserFontSize = async (page: Page, fontSize: number) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {fontSizes: {standard: fontSize}});
};

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
