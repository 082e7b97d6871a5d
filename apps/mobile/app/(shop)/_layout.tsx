export { ShopLayout as default } from '@/features/navigation/ShopLayout';
export { ErrorScreen as ErrorBoundary } from '@/features/navigation/ErrorScreen';

// Puts the tabs under a screen that is opened by its address.
export const unstable_settings = { anchor: '(tabs)' };
