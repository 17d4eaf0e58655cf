export { GroupTripScreen as default } from '@/features/group-trip/trip-screen';
