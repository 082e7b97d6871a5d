import { globSync } from 'node:fs';
import path from 'node:path';
import { DESKTOP_VIEWPORT } from '../support/chromium.ts';
import {
  findAccessibilityViolations,
  findClippedText,
  findCostText,
  findFailureText,
  findUntranslatedText,
} from '../support/screen-checks.ts';
import { createCompleteShop, resolvePath, SHOP_SCREENS } from '../support/screen-list.ts';
import { closeSheets, openSyncedApp, showScreen } from '../support/screen-navigation.ts';
import { expect, test } from './fixtures.ts';

const ROUTE_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/app');
const ROUTES_OUTSIDE_SHOP = ['/sign-in', '/choose-shop', '/+not-found'];
const LARGE_ENGLISH_OPTIONS = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'dark',
  preferences: { language: 'en', isLargeType: true },
};

/** Returns the route of each file, such as `/sales/[id]`, static routes first. */
function listRoutes() {
  return globSync('**/*.tsx', { cwd: ROUTE_DIRECTORY, exclude: ['**/_layout.tsx'] })
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .toSorted((first, second) => first.includes('[') - second.includes('['));
}

function findRoute(routes, screenPath) {
  const [pathname] = screenPath.split('?');
  return routes.find((route) => path.posix.matchesGlob(pathname, route.replace(/\[\w+\]/g, '*')));
}

async function expectNoProblems(app, checks, screenName) {
  const problems = [];
  for (const findProblems of checks) problems.push(...(await findProblems(app)));
  expect.soft(problems, screenName).toEqual([]);
}

/** Shows each screen, and expects it to load, to fit, and to pass `findProblems`. */
async function checkScreens(app, screens, findProblems) {
  test.slow();
  for (const { path: screenPath, buttonNames = [] } of screens) {
    await showScreen(app, screenPath, buttonNames);
    const checks = [findFailureText, findClippedText, findProblems];
    await expectNoProblems(app, checks, [screenPath, ...buttonNames].join(' '));
    await closeSheets(app);
  }
}

async function createShopWithScreens(server) {
  const shop = await createCompleteShop(server, { dayCount: 8 });
  const screens = SHOP_SCREENS.map((screen) => ({
    ...screen,
    path: resolvePath(screen.path, shop.books),
  }));
  return { ...shop, screens, enteredText: JSON.stringify(shop.books) };
}

test('the list of screens covers every route file', () => {
  const routes = listRoutes();
  const coveredRoutes = SHOP_SCREENS.map((screen) => findRoute(routes, screen.path));
  expect(new Set([...coveredRoutes, ...ROUTES_OUTSIDE_SHOP])).toEqual(new Set(routes));
});

test('every screen fits a small phone and passes axe', async ({ server, openApp }) => {
  const { owner, screens } = await createShopWithScreens(server);
  const app = await openSyncedApp(openApp, owner);
  await checkScreens(app, screens, findAccessibilityViolations);
});

test('every screen is translated into English and fits large type', async ({ server, openApp }) => {
  const { owner, screens, enteredText } = await createShopWithScreens(server);
  const app = await openSyncedApp(openApp, owner, LARGE_ENGLISH_OPTIONS);
  await checkScreens(app, screens, () => findUntranslatedText(app, enteredText));
});

test('no screen on a PC shows cost or profit to a cashier', async ({ server, openApp }) => {
  const { cashier, screens, enteredText } = await createShopWithScreens(server);
  const app = await openSyncedApp(openApp, cashier, { viewport: DESKTOP_VIEWPORT });
  const reachable = screens.filter((screen) => !screen.isOwnerOnly && !screen.isPhoneOnly);
  await checkScreens(app, reachable, () => findCostText(app, enteredText));
});

test('the screens outside a shop fit large type and pass axe in dark mode', async ({
  server,
  openApp,
}) => {
  const checks = [findClippedText, findAccessibilityViolations, findUntranslatedText];
  const app = await openApp(await server.signIn(), {
    ...LARGE_ENGLISH_OPTIONS,
    path: '/no-such-page',
  });
  await expect(app.getText('Nothing here')).toBeVisible();
  await expectNoProblems(app, checks, '/+not-found');

  await app.openPath('/');
  await expect(app.getField('Shop name')).toBeVisible();
  await expectNoProblems(app, checks, '/choose-shop');

  await app.tapButton('Sign out');
  await expect(app.getButton('Send code')).toBeVisible();
  await expectNoProblems(app, checks, '/sign-in');
});

test('the side rail marks the tab that a screen belongs to', async ({ owner, openApp }) => {
  const app = await openApp(owner, { path: '/suppliers', viewport: DESKTOP_VIEWPORT });
  await expect(app.page.getByRole('tab', { selected: true })).toHaveAccessibleName('更多');
});
