import { LIMITS } from '../limits.js';
import { invalid, Refusal } from '../refusal.js';
import { faultsIn } from './parse.js';
import { splitEmails } from './emails.js';
import { email } from './values.js';

const address = email('An address');

/** The distinct addresses in pasted text, or a refusal that names the first bad one. */
export function inviteAddresses(pasted) {
  const addresses = splitEmails(pasted);
  if (addresses.length === 0) throw invalid({ emails: 'Enter at least one email address.' });
  if (addresses.length > LIMITS.addressesPerInvite) {
    throw new Refusal(
      'limit_reached',
      `Invite at most ${LIMITS.addressesPerInvite} addresses at a time.`,
    );
  }
  for (const entry of addresses) {
    const [fault] = Object.values(faultsIn(address, entry));
    if (fault) throw invalid({ emails: fault });
  }
  return addresses;
}
