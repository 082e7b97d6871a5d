import { chromium, expect } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_VIEWPORT } from './chromium.ts';

/** Chromium logs these for requests that a test makes fail on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Covered tabs and screens stay mounted, inside an inert or aria-hidden element. */
const UNCOVERED_SELECTOR = ':not([inert] *, [aria-hidden=true] *)';

/** Returns the `localStorage` items with which the app starts signed in as an ApiUser. */
function buildStorageItems(user, preferences) {
  const states = {
    preferences,
    session: user && { session: user.session },
    shops: user?.shopId && { shops: [], currentShopId: user.shopId },
  };
  return Object.entries(states)
    .filter(([, state]) => state)
    .map(([name, state]) => ({ name, value: JSON.stringify({ state, version: 0 }) }));
}

function seedEmptyStorage(items) {
  if (!location.host || localStorage.length > 0) return;
  for (const { name, value } of items) localStorage.setItem(name, value);
}

/** Playwright's own `serviceWorkers: 'block'` logs a console warning. */
function blockServiceWorker() {
  if (isSecureContext)
    ServiceWorkerContainer.prototype.register = () => new Promise(() => undefined);
}

/** The app in one browser profile, driven as a user would: by roles and visible names. */
export class BrowserApp {
  /** Console errors and warnings, uncaught exceptions, and requests to other origins. */
  problems = [];
  tapCount = 0;

  /**
   * `user` is an ApiUser or undefined. An empty `profileDirectory` means a temporary one. `args` are
   * extra Chromium arguments. `hasServiceWorker` lets the app cache itself, which takes time.
   * Other options are Playwright's context options.
   */
  static async open(
    url,
    user,
    {
      preferences,
      path = '/',
      profileDirectory = '',
      args = [],
      hasServiceWorker = false,
      ...options
    } = {},
  ) {
    // An incognito context keeps the database in memory, which is slower and is not what users get.
    const context = await chromium.launchPersistentContext(profileDirectory, {
      ...CHROMIUM_LAUNCH_OPTIONS,
      args: [...CHROMIUM_LAUNCH_OPTIONS.args, ...args],
      viewport: PHONE_VIEWPORT,
      locale: 'zh-CN',
      ...options,
    });
    await context.addInitScript(seedEmptyStorage, buildStorageItems(user, preferences));
    if (!hasServiceWorker) await context.addInitScript(blockServiceWorker);
    const app = new BrowserApp(context.pages()[0], url);
    await app.openPath(path);
    return app;
  }

  constructor(page, url) {
    Object.assign(this, { page, url });
    page.on('pageerror', (error) => this.problems.push(error.stack));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !FAILED_REQUEST_PATTERN.test(message.text()))
        this.problems.push(message.text());
    });
    page.on('request', (request) => {
      const isForeign = request.url().startsWith('http') && !request.url().startsWith(url);
      if (isForeign) this.problems.push(`request to another origin: ${request.url()}`);
    });
  }

  close = () => this.page.context().close();

  /** Loads the app anew at `path`. */
  openPath = (path) => this.page.goto(this.url + path);

  /**
   * Finds a control of the topmost screen or sheet. A string `name` must match whole, and a RegExp
   * may match a part, as rows need.
   */
  getControl(role, name) {
    const topLayer = this.page.locator('#root, [aria-modal=true]').last();
    return topLayer
      .getByRole(role, { name, exact: true })
      .and(this.page.locator(UNCOVERED_SELECTOR));
  }

  getButton = (name) => this.getControl('button', name);

  getField = (label) => this.getControl('textbox', label);

  /** Finds a labelled figure: a Stat or a DetailRow. */
  getFigure = (label) => this.getControl('group', label);

  /** Finds visible text, leaving out the screens that are covered. */
  getText = (text) =>
    this.page.getByText(text).and(this.page.locator(`${UNCOVERED_SELECTOR}:visible`));

  async tapControl(role, name) {
    this.tapCount++;
    await this.getControl(role, name).first().click();
  }

  tapButton = (name) => this.tapControl('button', name);

  async tapButtons(...names) {
    for (const name of names) await this.tapButton(name);
  }

  tapTab = (name) => this.tapControl('tab', name);

  tapOption = (name) => this.tapControl('radio', name);

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(String(value));
  }

  async expectFigures(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel))
      await expect(this.getFigure(label)).toHaveText(`${label}${text}`);
  }
}
