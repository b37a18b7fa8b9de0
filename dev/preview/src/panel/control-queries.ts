import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type ControlClient, createControlClient } from '../../../control/control-client';
import { getAddresses } from '../addresses';

const POLL_INTERVAL_MS = 1500;

type ControlOperation<Result> = (control: ControlClient) => Promise<Result>;

function runOperation<Result>(operation: ControlOperation<Result>): Promise<Result> {
  return operation(createControlClient(getAddresses().controlUrl));
}

export function useControlQuery<Result>(
  key: string,
  operation: ControlOperation<Result>,
): UseQueryResult<Result> {
  return useQuery({
    queryKey: [key],
    queryFn: () => runOperation(operation),
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
}

export function useControlMutation(): UseMutationResult<unknown, Error, ControlOperation<unknown>> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: runOperation, onSettled: () => queryClient.invalidateQueries() });
}
