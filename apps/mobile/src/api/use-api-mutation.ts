import type { Endpoint, EndpointInput, EndpointResponse } from '@dishwasher/domain/api/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callEndpoint } from './api-client';
import { getMachineId, invalidateResources, type Resource } from './query-keys';
import { useRuntime } from './runtime-context';

interface MutationOptions<E extends Endpoint> {
  /** Refetched after success, without waiting for the live event. */
  invalidates?: Resource[];
  onSuccess?: (response: EndpointResponse<E>, input: EndpointInput<E>) => unknown;
  onError?: (error: Error) => void;
  /** Omits the haptic feedback, for a write that the user did not ask for. */
  isSilent?: boolean;
}

/** A write. It is sent once, at once; while the phone is offline it fails with `phoneOffline`. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates = [], onSuccess, onError, isSilent = false }: MutationOptions<E> = {},
): UseMutationResult<EndpointResponse<E>, Error, EndpointInput<E>> {
  const runtime = useRuntime();
  const { device, queryClient } = runtime;
  return useMutation({
    mutationFn: (input) => callEndpoint(runtime, endpoint, input),
    onSuccess: async (response, input) => {
      if (!isSilent) device.haptics.playFeedback('success');
      void invalidateResources(queryClient, invalidates, getMachineId(input));
      await onSuccess?.(response, input);
    },
    onError: (error) => {
      if (!isSilent) device.haptics.playFeedback('error');
      onError?.(error);
    },
  });
}
