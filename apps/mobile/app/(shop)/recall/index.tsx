export { LotsScreen as default } from '@/features/recall/LotsScreen';
