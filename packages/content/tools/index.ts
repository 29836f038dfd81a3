export { buildPacks, listImageIds } from './packs';
export { publishPack } from './publishing';
