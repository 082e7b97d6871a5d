// Captures and checks every screen in every variant of shop, role, language and display.
// `--screens` and `--variants` are regular expressions that select a part.

import path from 'node:path';
import { parseArgs } from 'node:util';
import { cartesianProduct, kebabCase } from 'es-toolkit';
import { BrowserApp } from '../support/browser-app.ts';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT, WEB_DIRECTORY } from '../support/chromium.ts';
import {
  findAccessibilityViolations,
  findClippedText,
  findFailureText,
  findUntranslatedText,
} from '../support/screen-checks.ts';
import { createCompleteShop, resolvePath, SHOP_SCREENS } from '../support/screen-list.ts';
import { closeSheets, openSyncedApp, showScreen } from '../support/screen-navigation.ts';
import { TestServer } from '../support/test-server.ts';

const DISPLAYS = {
  small: { viewport: PHONE_VIEWPORT, isLargeType: false },
  large: { viewport: { width: 390, height: 844 }, isLargeType: true },
  desktop: { viewport: DESKTOP_VIEWPORT, isLargeType: false },
};

const VARIANTS = cartesianProduct(
  ['demo', 'empty'],
  ['owner', 'cashier'],
  ['zh', 'en'],
  Object.keys(DISPLAYS),
).map(([shopName, role, language, displayName]) => ({
  name: [shopName, role, language, displayName].join('-'),
  shopName,
  role,
  language,
  displayName,
}));

const { values: options } = parseArgs({
  options: {
    output: { type: 'string', default: 'gallery' },
    screens: { type: 'string', default: '' },
    variants: { type: 'string', default: '' },
  },
});

function getScreenName({ path: screenPath, sheetName = '' }) {
  return kebabCase(`${screenPath.replace(/:\w+/g, 'id')} ${sheetName}`) || 'home';
}

function isReachable(screen, { shopName, role, displayName }) {
  const needsRecords = screen.path.includes(':') || screen.needsRecords;
  if (shopName === 'empty' && needsRecords) return false;
  if (role !== 'owner' && screen.isOwnerOnly) return false;
  return !(displayName === 'desktop' && screen.isPhoneOnly);
}

async function createEmptyShop(server) {
  const owner = await server.createOwner();
  const cashier = await server.createStaff(owner);
  return { owner, cashier, books: await owner.pullBooks() };
}

async function findProblems(app, { language }, enteredText) {
  return [
    ...(await findFailureText(app)),
    ...(await findClippedText(app)),
    ...(await findAccessibilityViolations(app)),
    ...(language === 'en' ? await findUntranslatedText(app, enteredText) : []),
    ...app.problems.splice(0),
  ];
}

async function captureScreens(app, variant, books) {
  const enteredText = JSON.stringify(books);
  const screens = SHOP_SCREENS.filter(
    (screen) => getScreenName(screen).match(options.screens) && isReachable(screen, variant),
  );
  for (const screen of screens) {
    const imagePath = path.join(options.output, getScreenName(screen), `${variant.name}.png`);
    await showScreen(app, resolvePath(screen.path, books), screen.buttonNames);
    await app.page.screenshot({ path: imagePath, animations: 'disabled' });
    for (const problem of await findProblems(app, variant, enteredText)) {
      console.error(`${imagePath}: ${problem}`);
      process.exitCode = 1;
    }
    await closeSheets(app);
  }
  console.log(`${variant.name}: ${screens.length} screens`);
}

async function captureVariant(server, shop, variant) {
  const { viewport, isLargeType } = DISPLAYS[variant.displayName];
  const openApp = (user, appOptions) => BrowserApp.open(server.url, user, appOptions);
  const app = await openSyncedApp(openApp, shop[variant.role], {
    viewport,
    preferences: { language: variant.language, isLargeType },
  });
  await captureScreens(app, variant, shop.books).finally(app.close);
}

const server = await TestServer.start({ webDirectory: WEB_DIRECTORY });
try {
  const shops = { demo: await createCompleteShop(server), empty: await createEmptyShop(server) };
  for (const variant of VARIANTS.filter(({ name }) => name.match(options.variants)))
    await captureVariant(server, shops[variant.shopName], variant);
} finally {
  await server.dispose();
}
