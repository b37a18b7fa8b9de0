import { useRouter } from 'expo-router';

/** Goes back, or to the first screen if a link opened the current screen with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
