export { buildPacks } from './packs';
export { publishPack } from './publishing';
