export const cleanText = (text) => text.normalize('NFC').trim();

export const codePointCount = (text) => Array.from(text).length;

// With the u flag, the surrogate range matches only halves that stand alone. No language piles up
// thirty marks, and normalising takes time by the square of such a run.
export const hasBrokenCharacters = (text) =>
  /[\0\uD800-\uDFFF]|[\p{M}\uFF9E\uFF9F]{30}/u.test(text);

const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
export const withoutInvisible = (text) => text.replace(INVISIBLE, '');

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
  withoutInvisible(text)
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
  const linked = /[?&]code=([a-z0-9-]+)/i.exec(withoutInvisible(text));
  return withoutSeparators(linked ? linked[1] : text).toUpperCase();
}

const LIST_MARKER = /^\s*(?:[-*•–]\s+|•|\d{1,2}[.)]\s+)?(?:\[[ xX]?\]\s*|[☐☑✓✔]\s*)?/;

/** Splits a pasted checklist into steps, without its bullets, numbers and boxes. */
export const splitSteps = (text) =>
  text
    .split(/[\r\n\v\u2028\u2029]+/)
    .map((line) => cleanText(line.replace(LIST_MARKER, '').replace(/\s+/g, ' ')))
    .filter((line) => !isBlank(line));
