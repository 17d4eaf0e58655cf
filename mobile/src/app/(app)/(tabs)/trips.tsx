export { TripListScreen as default } from '@/features/trips/trip-list-screen';
