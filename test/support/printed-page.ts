/** Finds the body of the page that a BrowserApp last sent to the printer. */
export const getPrintedPage = (app) => app.page.frameLocator('#print-frame').locator('body');
