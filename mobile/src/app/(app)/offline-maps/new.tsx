export { NewAreaScreen as default } from '@/features/offline-maps/new-area-screen';
