export const CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAX_EMAIL_LENGTH = 254;

/** Returns the lower-case address, or null if `text` is not an address. */
export function parseEmail(text: string): string | null {
  // Turkish keyboards capitalise "i" as "İ", whose lower case is not ASCII.
  const email = text.normalize('NFKC').trim().replace(/İ/g, 'i').toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
    ? email
    : null;
}

/** Returns the code after an edit. A whole code pasted after `previousCode` replaces it. */
export function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isAppendedCode =
    digits.startsWith(previousCode) &&
    digits.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isAppendedCode ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
