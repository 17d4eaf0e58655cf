export { OfflineMapsScreen as default } from '@/features/offline-maps/offline-maps-screen';
