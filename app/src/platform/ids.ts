import { getRandomBytes } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** Hermes has no `crypto.getRandomValues`, so the randomness comes from expo-crypto. */
export const newId: () => string = customRandom(urlAlphabet, 21, getRandomBytes);
