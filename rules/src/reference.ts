export const REFERENCE_LENGTH = 8;

/** A receipt's reference as a person copies it, or null. It has no O, I or L, so those are digits. */
export function readReference(text: string): string | null {
  const bare = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s#-]/g, '');
  const reference = bare.replaceAll('O', '0').replace(/[IL]/g, '1');
  return reference.length === REFERENCE_LENGTH && /^[\dA-F]+$/.test(reference) ? reference : null;
}
