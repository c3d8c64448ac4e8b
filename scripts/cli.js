import { installPackages } from './checkout.js';

installPackages();
await import('../server/src/cli.js');
