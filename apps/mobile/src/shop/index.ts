export { useShop } from './shop-context';
export * from './sync-store';
export * from './use-draft';
export * from './use-save-changes';
export * from './use-shop-query';
export * from './use-today';
export * from './use-visibility';
