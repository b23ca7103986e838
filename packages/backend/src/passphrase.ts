import type { ParsedForm } from '@parchi/rules';

const MIN_PASSPHRASE = 8;

/** The same passphrase from another keyboard may differ in Unicode form, or carry a space that autocomplete added. */
export const normalisePassphrase = (typed: string) => typed.normalize('NFKC').trim();

interface Typed {
  passphrase: string;
  repeated: string;
}

export function parseNewPassphrase(typed: Typed): ParsedForm<Typed> {
  const [passphrase, repeated] = [normalisePassphrase(typed.passphrase), normalisePassphrase(typed.repeated)];
  if ([...passphrase].length < MIN_PASSPHRASE)
    return { errors: { passphrase: `Use at least ${MIN_PASSPHRASE} characters.` } };
  if (repeated !== passphrase) return { errors: { repeated: 'The two passphrases differ.' } };
  return { values: { passphrase, repeated } };
}
