export { ensureServerBuild as setup } from '../../dev/build';
