export { ExpiryScreen as default } from '@/features/expiry/ExpiryScreen';
