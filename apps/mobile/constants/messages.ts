export const APP_NAME = 'Hardhat Ready';
export const OFFLINE_MESSAGE = "You're offline — try again when connected";
