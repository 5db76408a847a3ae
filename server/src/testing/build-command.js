export { ensureServerBuilt as setup } from '../../../scripts/set-up.js';
