import { expect } from '@playwright/test';
import { PHONE_VIEWPORT } from './chromium.ts';

/** Chromium logs these for requests that a test makes fail on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

/** Returns the `localStorage` items with which the app starts signed in as an ApiUser. */
export function buildStorageItems(user, preferences) {
  const states = {
    preferences,
    session: user && { session: user.session },
    shops: user?.shopId && { shops: [], currentShopId: user.shopId },
  };
  return Object.entries(states)
    .filter(([, state]) => state)
    .map(([name, state]) => ({ name, value: JSON.stringify({ state, version: 0 }) }));
}

/** The app in one browser profile, driven as a user would: by roles and visible names. */
export class BrowserApp {
  /** Console errors and warnings, uncaught exceptions, and requests to other origins. */
  problems = [];
  tapCount = 0;

  /** `user` is an ApiUser or undefined. Other options are Playwright's context options. */
  static async open(browser, url, user, { preferences, path = '/', ...options } = {}) {
    const storageState = {
      cookies: [],
      origins: [{ origin: url, localStorage: buildStorageItems(user, preferences) }],
    };
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      locale: 'zh-CN',
      storageState,
      ...options,
    });
    const app = new BrowserApp(await context.newPage(), url);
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

  /** Loads the app anew at `path`. */
  openPath = (path) => this.page.goto(this.url + path);

  /**
   * Finds a control of the topmost screen or sheet. A string `name` must match whole, and a RegExp
   * may match a part, as rows need.
   */
  getControl(role, name) {
    const topLayer = this.page.locator('#root, [aria-modal=true]').last();
    return topLayer.getByRole(role, { name, exact: true });
  }

  getButton = (name) => this.getControl('button', name);

  getField = (label) => this.getControl('textbox', label);

  /** Finds a labelled figure: a Stat or a DetailRow. */
  getFigure = (label) => this.getControl('group', label);

  /** Finds visible text, leaving out the screens that are covered. */
  getText = (text) =>
    this.page.getByText(text).and(this.page.locator(':not([aria-hidden=true] *):visible'));

  async tapControl(role, name) {
    this.tapCount++;
    await this.getControl(role, name).first().click();
  }

  tapButton = (name) => this.tapControl('button', name);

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
