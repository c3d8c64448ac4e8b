// `npm run screenshots` saves every screen in every size, and prints what the audit finds.
// Names of tours or sizes narrow that down.
import { join } from 'node:path';
import { buildWebApp, installPackages, ROOT } from './checkout.js';
import { findChromium } from './programs.js';

installPackages();
buildWebApp();

// Imported only now: they need the packages.
const { chromium } = await import('playwright-core');
const { audit } = await import('../e2e/support/audit.js');
const { openPhone } = await import('../e2e/support/open-phone.js');
const { SCREEN_SIZES } = await import('../e2e/support/screen-sizes.js');
const { takeTour, TOUR_TIME, TOURS } = await import('../e2e/tours/index.js');
const { startStandIn } = await import('../server/src/stand-in.js');

const FOLDER = join(ROOT, 'e2e/screenshots');

function chosen(all) {
  const named = Object.entries(all).filter(([name]) => process.argv.includes(name));
  return named.length > 0 ? named : Object.entries(all);
}

for (const [sizeName, size] of chosen(SCREEN_SIZES)) {
  for (const [tourName, tour] of chosen(TOURS)) {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const server = await startStandIn({ now: TOUR_TIME });
    const phoneOf = (person, options) => openPhone(browser, server, person, options);
    let count = 0;
    await takeTour(tour, { server, phoneOf }, size, async (phone, name) => {
      count += 1;
      const file = `${tourName} ${String(count).padStart(2, '0')} ${name}.png`;
      await phone.screenshot({ path: join(FOLDER, sizeName, file) });
      for (const fault of await audit(phone)) console.log(`${sizeName}/${file}: ${fault}`);
    });
    await browser.close();
    await server.close();
  }
}
console.log(`The pictures are in ${FOLDER}.`);
