export { RecallScreen as default } from '@/features/recall/RecallScreen';
