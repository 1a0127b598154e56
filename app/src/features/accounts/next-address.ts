import { useLocalSearchParams } from 'expo-router';

/** Where the person was going when they were asked to sign in. Only addresses inside the app count. */
export function useNextAddress(): string | undefined {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && /^\/[a-z]/.test(next) ? next : undefined;
}
