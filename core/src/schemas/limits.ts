export const MAX_DISPLAY_NAME_LENGTH = 40;
/** Applies to plan titles, checkpoint names and trip names. */
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_CHECKPOINT_COUNT = 200;
export const MAX_MEMBER_COUNT = 100;
export const MAX_CHECKPOINT_PHOTO_COUNT = 5;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 60_000_000;
export const MAX_HISTORY_VERSION_COUNT = 100;
export const INVITATION_LIFETIME_DAYS = 7;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;
/** A device reports a stored version at once, and a burst of later ones once per interval. */
export const RECEIPT_INTERVAL_MS = 1000;
