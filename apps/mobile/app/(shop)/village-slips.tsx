export { VillageSlipsScreen as default } from '@/features/statements/VillageSlipsScreen';
