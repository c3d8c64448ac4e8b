import { buildWebApp, installPackages } from './checkout.js';

installPackages();
buildWebApp();
await import('../server/src/main.js');
