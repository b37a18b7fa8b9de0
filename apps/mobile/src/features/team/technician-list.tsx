import type { Invitation } from '@dishwasher/domain/team/team-schemas';
import Clock from 'lucide-react-native/icons/clock';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useUser } from '../../api/user-context';
import { formatSiteTime } from '../../format/times';
import { ListGroup } from '../../ui/list-group';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ContactRow } from './contact-row';
import { RevokeButton } from './revoke-button';

/** The technicians with access and the pending invitations. The owner can revoke both. */
export function TechnicianList({ invitations }: { invitations: Invitation[] }): ReactElement {
  const accepted = invitations.filter(({ state }) => state === 'accepted');
  const pending = invitations.filter(({ state }) => state === 'pending');
  return (
    <>
      <InvitationSection title="Technicians with access" invitations={accepted} />
      {accepted.length > 0 && (
        <Text variant="caption" color="textMuted" style={{ paddingHorizontal: SPACING.xs }}>
          Certification numbers are self-declared, not verified.
        </Text>
      )}
      <InvitationSection title="Waiting for an answer" invitations={pending} />
    </>
  );
}

function InvitationSection({
  title,
  invitations,
}: {
  title: string;
  invitations: Invitation[];
}): ReactElement | null {
  if (invitations.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </ListGroup>
    </>
  );
}

function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const user = useUser();
  const { technician, email, createdAt } = invitation;
  const action = user.role === 'manager' && <RevokeButton invitation={invitation} />;
  if (technician === null) {
    return (
      <ContactRow
        icon={Clock}
        tone="neutral"
        name={email}
        details={[`Invited ${formatSiteTime(createdAt)}`]}
        action={action}
      />
    );
  }
  const { id, name, company, certificationNo } = technician;
  return (
    <ContactRow
      icon={Wrench}
      name={id === user.id ? `${name} (you)` : name}
      details={[company, email, certificationNo && `Certification ${certificationNo}`]}
      action={action}
    />
  );
}
