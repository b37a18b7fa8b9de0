import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import type { Invitation } from '@dishwasher/domain/team/team-schemas';
import type { ReactElement } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { useDevice } from '../../device/device-context';
import { useShowError } from '../../shared/use-show-error';
import { WriteButton } from '../../shared/write-button';
import { useShowToast } from '../../ui/toast';

export function RevokeButton({ invitation }: { invitation: Invitation }): ReactElement {
  const { system } = useDevice();
  const showToast = useShowToast();
  const showError = useShowError();
  const { id: invitationId, machineId, email, technician } = invitation;
  const name = technician?.name ?? email;
  const subject = technician ? 'access' : 'the invitation';
  const mutation = useApiMutation(teamEndpoints.revokeInvitation, {
    invalidates: ['team'],
    onSuccess: () =>
      showToast({ message: technician ? `${name} no longer has access.` : 'Invitation revoked.' }),
    onError: showError,
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: `Revoke ${subject}?`,
      message: technician
        ? `${name} will no longer see this machine or get its alarms. Their entries stay in its history.`
        : `${name} will no longer be able to accept it.`,
      confirmLabel: 'Revoke',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ params: { machineId, invitationId } });
  }

  return (
    <WriteButton
      label="Revoke"
      accessibilityLabel={`Revoke ${subject} for ${name}`}
      purpose={`revoke ${subject}`}
      variant="plain"
      size="medium"
      isLoading={mutation.isPending}
      onPress={() => void confirmRevocation()}
    />
  );
}
