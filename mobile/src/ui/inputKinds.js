// Keyboard and autofill for each kind of text that a phone knows.
const verbatim = { autoCapitalize: 'none', autoCorrect: false };

export const INPUT_KINDS = {
  verbatim,
  email: {
    ...verbatim,
    inputMode: 'email',
    autoComplete: 'email',
    textContentType: 'emailAddress',
  },
  addresses: { ...verbatim, inputMode: 'email' },
  oneTimeCode: {
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    textContentType: 'oneTimeCode',
  },
  capitals: { autoCapitalize: 'characters', autoCorrect: false },
  name: { autoCapitalize: 'words', autoComplete: 'name', textContentType: 'name' },
};
