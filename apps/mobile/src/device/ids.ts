import { getRandomValues } from 'expo-crypto';
import { customRandom } from 'nanoid';

// Ids also name files, and some file systems ignore case.
const ALPHABET = '0123456789abcdefghijklmnopqrstuv';

export const newId = customRandom(ALPHABET, 20, (size) => getRandomValues(new Uint8Array(size)));
