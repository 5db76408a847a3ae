// npm runs this after an install, before packing, and when the package is installed from a git URL.
import { ensureServerBuilt, ensureWebBuilt } from './set-up.js';

if (!process.env.SKIP_BUILD) {
  await ensureServerBuilt();
  await ensureWebBuilt();
}
