import type { ReactElement } from 'react';
import { useConnectionStatus } from '../../api/runtime-context';
import { LoadErrorNotice } from '../../shared/load-error-notice';
import { Column } from '../../ui/flex';
import { SectionHeader } from '../../ui/section-header';
import { SPACING } from '../../ui/tokens';
import { InvitationCard } from './invitation-card';
import { useReceivedInvitationsQuery } from './invitation-queries';

/** A technician's pending invitations, at the top of Machine list. */
export function ReceivedInvitations(): ReactElement | null {
  const { data, error, refetch } = useReceivedInvitationsQuery();
  const isOnline = useConnectionStatus() === 'online';
  const invitations = data?.items ?? [];
  const companies = [...new Set(invitations.map(({ company }) => company))];

  if (data === undefined && error !== null && isOnline) {
    return (
      <Column style={{ paddingBottom: SPACING.md }}>
        <LoadErrorNotice subject="Your invitations" error={error} onRetry={() => void refetch()} />
      </Column>
    );
  }
  if (companies.length === 0) return null;
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
      <SectionHeader title="Invitations" />
      {companies.map((company) => (
        <InvitationCard
          key={company}
          company={company}
          invitations={invitations.filter((invitation) => invitation.company === company)}
        />
      ))}
    </Column>
  );
}
