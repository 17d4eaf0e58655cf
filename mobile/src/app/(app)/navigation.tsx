export { NavigationScreen as default } from '@/features/directions/navigation-screen';
