// Addresses as people type and paste them.
import { LIMITS } from '../limits.js';
import { cleanText, withoutInvisible } from './text.js';

/** Takes a bare address, `Ana <ana@example.com>` or a mailto: link. */
export function cleanEmail(text) {
  const visible = cleanText(withoutInvisible(text));
  const address = /<([^<>]*)>$/.exec(visible)?.[1] ?? visible;
  return address
    .trim()
    .replace(/^mailto:/i, '')
    .toLowerCase();
}

const LOCAL_PART = /^[\w!#$%&'*+/=?^`{|}~\u00C0-\uFFFF-]+$/;
const DOMAIN = /^([a-z\d\u00C0-\uFFFF-]+\.)+[a-z\d\u00C0-\uFFFF-]{2,}$/;
// Spaces, curled quotes and the like, among the letters beyond ASCII that the two above let in.
const PUNCTUATION = /[\s\u2000-\u206F\u3000-\u3003\uFF00-\uFF20\uFFFD]/;

export function isEmail(address) {
  const [local, domain = '', ...more] = address.split('@');
  return (
    address.length <= LIMITS.emailLength &&
    more.length === 0 &&
    !PUNCTUATION.test(address) &&
    local.split('.').every((part) => LOCAL_PART.test(part)) &&
    DOMAIN.test(domain)
  );
}

/** "ana." or "ana" before "lee@example.com", but no list number, middle initial or "and". */
function isCutFromStart(word, index, words) {
  const isFinalWord = index === words.length - 2;
  if (word.includes('@') || !/^\w[^@]*@/.test(words[index + 1] ?? '')) return false;
  if (index === 0 && isFinalWord && /^(?!and$|or$)[a-z][a-z\d]*$/.test(word)) return true;
  return /^[a-z].*[._+-]$/i.test(word) && !(index > 0 && /^[A-Z]\.$/.test(word));
}

/** "ana@example.co." before "uk", or "ana@example.co" before ".uk". */
const isCutFromEnd = (word, index, words) =>
  word.includes('@') &&
  index === words.length - 2 &&
  (word.endsWith('.') ? /^[a-z]{2,3}$/i : /^\.[a-z]{2,3}$/i).test(words[index + 1]);

/** An address with a stray space in it, either half of which may be a stranger's. */
function brokenAddressIn(words) {
  const index = words.findIndex((...place) => isCutFromStart(...place) || isCutFromEnd(...place));
  return index < 0 ? null : `${words[index]} ${words[index + 1]}`;
}

/** The addresses in one entry of a list, without the name beside them or the sentence around them. */
function addressesIn(entry) {
  const nameless = entry.replace(/(^|>)[^<>@]*</g, ' ');
  const broken = brokenAddressIn(nameless.trim().split(/[ \u00A0]+/));
  if (broken) return [broken];
  const words = nameless
    .split(/[\s<>()[\]"“”]+/)
    .map((word) => word.replace(/^['‘]+|['’.]{1,3}$/g, ''));
  // A word with a dot inside is an address that has lost its @ rather than a name.
  const addresses = words.filter((word) => /@|\w\.[a-z]{2}/.test(word));
  return addresses.length > 0 ? addresses : [entry];
}

/** Splits a pasted list into clean entries, each once. Entries that are no address stay, to be named. */
export function splitEmails(text) {
  const entries = withoutInvisible(text)
    .replace(/["“][^"“”@\n]*["”](?=\s*<)/g, ' ')
    // "Okafor, Ben <ben@example.com>", as Outlook copies it.
    .replace(/(^|[;,\n]) ?\p{Lu}[\p{L} '’-]*,(?=[^,;<>@\n]*<)/gu, '$1')
    .split(/[,;，；\r\n\u2028\u2029]/)
    .flatMap(addressesIn)
    .map(cleanEmail)
    .filter(Boolean);
  return [...new Set(entries)];
}
