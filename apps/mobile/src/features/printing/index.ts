export * from './html';
export { printPage } from './print-page';
