export { DirectionsScreen as default } from '@/features/directions/directions-screen';
