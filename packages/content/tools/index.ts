export { buildPacks, listImageIds } from './packs';
