export { ChooseShopScreen as default } from '@/features/shops/ChooseShopScreen';
