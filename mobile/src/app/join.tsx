export { InviteLinkScreen as default } from '@/features/invitations/invite-link-screen';
