import type { BackendAddresses } from '../../control/control-responses';

type Addresses = Pick<BackendAddresses, 'apiUrl' | 'controlUrl'>;

declare global {
  interface Window {
    /** Set before the page loads, so that one exported bundle works with any backend. */
    backendAddresses?: Addresses;
  }
}

export function getAddresses(): Addresses {
  if (window.backendAddresses !== undefined) return window.backendAddresses;

  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  const controlUrl: unknown = process.env.EXPO_PUBLIC_CONTROL_URL;
  if (typeof apiUrl !== 'string' || typeof controlUrl !== 'string') {
    throw new Error('EXPO_PUBLIC_API_URL or EXPO_PUBLIC_CONTROL_URL is not set; use `npm run dev`');
  }
  return { apiUrl, controlUrl };
}
