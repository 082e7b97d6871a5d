export { LegalLedgersScreen as default } from '@/features/legal-ledgers/LegalLedgersScreen';
