/** JSON escapes the first 32 control characters, and terminals obey these as well. */
const OBEYED = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

/** A person's text for the terminal, where it can neither send commands nor pass for our own lines. */
export function quote(text: string): string {
  return JSON.stringify(text).replace(
    OBEYED,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
