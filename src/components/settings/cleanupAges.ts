/** The ages at which a driver can have unprotected segments removed from the backup. */
export const CLEANUP_AGES_DAYS = [7, 30, 90];
