const PARTIAL_CODE_PATTERN = /^[A-Z\d]{0,6}$/i;
const CODE_PATTERN = /\b[2-9A-HJ-NP-Z]{6}\b/gi;

/**
 * Returns the typed part of a code, or the code within a pasted message.
 * Returns undefined when `text` is longer than a code and contains none.
 */
export function extractInviteCode(text: string): string | undefined {
  const characters = text.replace(/[^A-Z\d]/gi, '');
  if (PARTIAL_CODE_PATTERN.test(characters)) {
    return characters.toUpperCase();
  }
  // An ordinary word such as "please" also matches CODE_PATTERN.
  const words = text.match(CODE_PATTERN) ?? [];
  const code =
    words.find((word) => /\d/.test(word)) ?? words.find((word) => word === word.toUpperCase());
  return code?.toUpperCase();
}
