export const PUSH_TIMEOUT_MS = 10_000;

/** APNs and FCM discard a message that has not reached the phone after this time. The inbox keeps it. */
export const PUSH_TTL_SEC = 86_400;

export function isRetryableStatus(httpStatus: number): boolean {
  return httpStatus === 429 || httpStatus >= 500;
}
