export class NewerDatabaseError extends Error {}

/** SQLite's words for a damaged file. expo-sqlite passes on the message and no code. */
export const isDamage = (error) => /disk image is malformed|not a database/.test(error.message);
