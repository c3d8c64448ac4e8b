import { LIMITS } from '../limits.js';

export const cleanText = (text) => text.normalize('NFC').trim();

export const codePointCount = (text) => Array.from(text).length;

// With the u flag, the surrogate range matches only halves that stand alone.
export const hasBrokenCharacters = (text) => /[\0\uD800-\uDFFF]/u.test(text);

const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const withoutInvisible = (text) => text.replace(INVISIBLE, '');

export const isBlank = (text) => withoutInvisible(text).trim() === '';

// Letters that Unicode does not decompose, and the quotes that phone keyboards curl.
const PLAIN_FORMS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The form in which titles and searches are compared: no letter case, accents or extra spaces. */
export const foldForSearch = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter])
    .replace(/\s+/g, ' ')
    .trim();

const withoutSeparators = (text) =>
  withoutInvisible(text.normalize('NFKC')).replace(/[\s\u2010-\u2015-]/g, '');

export const cleanSignInCode = withoutSeparators;

/** Takes a code in any letter case, with spaces or hyphens, or a pasted link that holds one. */
export function cleanInviteCode(text) {
  const linked = new RegExp(`[?&]code=([a-z0-9]{${LIMITS.inviteCodeLength}})\\b`, 'i').exec(text);
  return withoutSeparators(linked ? linked[1] : text).toUpperCase();
}

/** Takes a bare address, `Ana <ana@example.com>` or a mailto: link. */
export function cleanEmail(text) {
  const visible = cleanText(withoutInvisible(text));
  const address = /<([^<>]*)>$/.exec(visible)?.[1] ?? visible;
  return address
    .trim()
    .replace(/^mailto:/i, '')
    .toLowerCase();
}

export const isEmail = (address) =>
  address.length <= LIMITS.emailLength &&
  !hasBrokenCharacters(address) &&
  /^[^\s@<>()[\]\\,;:"]+@([^\s@<>()[\]\\,;:".]+\.)+[^\s@<>()[\]\\,;:".]{2,}$/.test(address);

/** Splits a pasted list into clean entries, each once. Entries that are no address stay, to be named. */
export function splitEmails(text) {
  const entries = text
    .replace(/"[^"@\n]*"/g, ' ')
    .split(/[,;\r\n\t]/)
    .flatMap((entry) => {
      const addresses = entry.split(/[\s<>()"]+/).filter((word) => word.includes('@'));
      return addresses.length > 0 ? addresses.map((word) => word.replace(/\.$/, '')) : [entry];
    })
    .map(cleanEmail)
    .filter(Boolean);
  return [...new Set(entries)];
}

const LIST_MARKER = /^\s*(?:[-*•–]\s+|•|\d{1,2}[.)]\s+)?(?:\[[ xX]?\]\s*|[☐☑✓✔]\s*)?/;

/** Splits a pasted checklist into steps, without its bullets, numbers and boxes. */
export const splitSteps = (text) =>
  text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => cleanText(line.replace(LIST_MARKER, '')))
    .filter((line) => !isBlank(line));
