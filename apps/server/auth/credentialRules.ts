export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;

/** bcrypt ignores input past this length. */
export const MAX_PASSWORD_BYTES = 72;
