export * from './account';
export * from './billing';
export * from './errors';
export * from './packs';
export * from './paths';
