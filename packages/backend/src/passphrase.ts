import type { Reader } from '@parchi/rules';

export const MIN_PASSPHRASE = 8;

/** The same passphrase from another keyboard may differ in Unicode form, or carry a space that autocomplete added. */
export const normalisePassphrase = (typed: string) => typed.normalize('NFKC').trim();

export const readPassphrase: Reader<string> = (typed) => {
  const value = normalisePassphrase(typed);
  return [...value].length < MIN_PASSPHRASE ? { error: `Use at least ${MIN_PASSPHRASE} characters.` } : { value };
};
