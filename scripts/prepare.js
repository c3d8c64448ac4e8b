// npm runs this before it packs the checkout, which it also does to install from a git URL.
import { buildWebApp, installPackages } from './checkout.js';

// It runs after `npm ci` too, where the build can wait until something needs it.
if (process.env.npm_command !== 'ci') {
  installPackages();
  buildWebApp();
}
