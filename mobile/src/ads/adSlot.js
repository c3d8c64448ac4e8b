// AdSlot: requestConsent() gives "granted", "refused" or null while unresolved; show() gives "shown".
// This local version has no ad network: it shows a placeholder.
import { openSheet } from '../ui/sheets';
import AdConsentModal from './AdConsentModal';
import AdPlaceholderModal from './AdPlaceholderModal';

const CONSENT_NAME = 'adConsent';

export function createAdSlot(storage) {
  /** Opens the consent form, whatever the earlier answer. */
  async function reviewConsent() {
    const current = await storage.read(CONSENT_NAME);
    const answer = await openSheet(AdConsentModal, { current }, { outlastsScreen: true });
    if (answer) await storage.write([[CONSENT_NAME, answer]]);
    return answer ?? current;
  }

  return {
    reviewConsent,
    requestConsent: async () => (await storage.read(CONSENT_NAME)) ?? reviewConsent(),
    async show() {
      await openSheet(AdPlaceholderModal, {}, { isFullScreen: true, outlastsScreen: true });
      return 'shown';
    },
  };
}
