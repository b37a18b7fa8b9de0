import type { ReceivedInvitation } from '@dishwasher/domain/team/team-schemas';
import { useRouter } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../api/user-context';
import { useDevice } from '../../device/device-context';
import { formatCount, joinParts } from '../../format/numbers';
import { WriteButton } from '../../shared/write-button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/flex';
import { IconTile } from '../../ui/icon-tile';
import { Text } from '../../ui/text';
import { useInvitationAnswer } from './invitation-queries';

const MAX_LISTED_COUNT = 4;

interface InvitationCardProps {
  company: string;
  invitations: ReceivedInvitation[];
}

/** All pending invitations from one company, answered together. */
export function InvitationCard({ company, invitations }: InvitationCardProps): ReactElement {
  const router = useRouter();
  const { system } = useDevice();
  const { isEmailVerified } = useUser();
  const acceptance = useInvitationAnswer('accept');
  const refusal = useInvitationAnswer('decline');
  const invitationIds = invitations.map(({ id }) => id);

  function acceptInvitations(): void {
    if (isEmailVerified) acceptance.mutate(invitationIds);
    else router.navigate({ pathname: '/verify-email', params: { invitationIds: invitationIds.join(',') } });
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: 'Decline the invitation?',
      message: `${company} would have to invite you again.`,
      confirmLabel: 'Decline',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) refusal.mutate(invitationIds);
  }

  return (
    <Card>
      <Row accessible gap="md">
        <IconTile icon={Mail} />
        <Column flex={1}>
          <Text variant="headline">{company}</Text>
          <Text variant="secondary" color="textMuted">
            {isEmailVerified ? `invited you to ${formatCount(invitations.length, 'machine')}` : 'invited you'}
          </Text>
        </Column>
      </Row>
      <InvitedMachines invitations={invitations} />
      <Row gap="sm" isWrapping>
        <WriteButton
          label="Decline"
          accessibilityLabel={`Decline the invitation from ${company}`}
          purpose="decline the invitation"
          variant="secondary"
          size="medium"
          isLoading={refusal.isPending}
          onPress={() => void confirmDecline()}
          style={styles.button}
        />
        <WriteButton
          label="Accept"
          accessibilityLabel={`Accept the invitation from ${company}`}
          purpose="accept the invitation"
          size="medium"
          isLoading={acceptance.isPending}
          onPress={acceptInvitations}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

function InvitedMachines({ invitations }: Pick<InvitationCardProps, 'invitations'>): ReactElement {
  const machines = invitations.flatMap(({ machine }) => machine ?? []);
  const hiddenCount = machines.length - MAX_LISTED_COUNT;
  if (machines.length === 0) {
    return (
      <Text variant="secondary" color="textMuted">
        To accept, you’ll confirm your e-mail address with a code.
      </Text>
    );
  }
  return (
    <Column accessible gap="xs">
      {machines.slice(0, MAX_LISTED_COUNT).map(({ id, nickname, siteName, model }) => (
        <Text key={id} variant="secondary">
          {joinParts(nickname, siteName, model)}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="secondary" color="textMuted">
          and {hiddenCount} more
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
