export * from './html';
export type { Page, Paper } from './page';
export { printPage } from './print-page';
