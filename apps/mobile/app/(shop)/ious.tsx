export { IouScreen as default } from '@/features/statements/IouScreen';
