export { ScanScreen as default } from '@/features/invitations/scan-screen';
