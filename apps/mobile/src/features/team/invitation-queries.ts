import type { Page } from '@dishwasher/domain/api/pagination';
import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import type { ReceivedInvitation } from '@dishwasher/domain/team/team-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { callEndpoint } from '../../api/api-client';
import { invalidateResources } from '../../api/query-keys';
import { useRuntime } from '../../api/runtime-context';
import { useApiQuery } from '../../api/use-api-query';
import { useUser } from '../../api/user-context';
import { useShowError } from '../../shared/use-show-error';
import { useShowToast } from '../../ui/toast';

const ANSWERS = {
  accept: { endpoint: teamEndpoints.acceptInvitation, resultText: 'Invitation accepted.' },
  decline: { endpoint: teamEndpoints.declineInvitation, resultText: 'Invitation declined.' },
};

/** Never fetches for a manager. */
export function useReceivedInvitationsQuery(): UseQueryResult<Page<ReceivedInvitation>> {
  const enabled = useUser().role === 'service';
  return useApiQuery('invitations', teamEndpoints.listReceivedInvitations, {}, { enabled });
}

/** Gives the same answer to a list of invitation ids, and reports the result in a toast. */
export function useInvitationAnswer(answer: keyof typeof ANSWERS): UseMutationResult<void, Error, string[]> {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const showError = useShowError();
  const { endpoint, resultText } = ANSWERS[answer];
  return useMutation({
    mutationFn: async (invitationIds) => {
      for (const invitationId of invitationIds)
        await callEndpoint(runtime, endpoint, { params: { invitationId } });
    },
    onSuccess: () => showToast({ message: resultText }),
    onError: showError,
    onSettled: (_response, error) => {
      runtime.device.haptics.playFeedback(error ? 'error' : 'success');
      void invalidateResources(runtime.queryClient, ['invitations', 'machines'], null);
    },
  });
}
