import { teamEndpoints } from '@dishwasher/domain/team/team-endpoints';
import type { Team } from '@dishwasher/domain/team/team-schemas';
import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { useApiQuery } from '../../api/use-api-query';
import { useUser } from '../../api/user-context';
import { QueryView } from '../../shared/query-view';
import { WriteButton } from '../../shared/write-button';
import { ActionBar } from '../../ui/action-bar';
import { EmptyState } from '../../ui/empty-state';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonRows } from '../../ui/skeleton';
import type { RefreshHandler } from '../../ui/use-scroll-props';
import { LeaveMachineButton } from '../machine-settings/leave-machine-button';
import { useMachineId } from '../machines/use-machine-id';
import { SiteCard, type Site } from './site-card';
import { TechnicianList } from './technician-list';

interface TeamViewProps {
  machineId: string;
  team: Team;
  onRefresh: RefreshHandler;
}

export function TeamScreen(): ReactElement {
  const machineId = useMachineId();
  const TeamView = useUser().role === 'manager' ? OwnerView : TechnicianView;
  const query = useApiQuery('team', teamEndpoints.getTeam, { params: { machineId } });
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {(team) => <TeamView machineId={machineId} team={team} onRefresh={query.refetch} />}
    </QueryView>
  );
}

function OwnerView({ machineId, team, onRefresh }: TeamViewProps): ReactElement {
  const router = useRouter();
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {team.invitations.length === 0 ? (
          <EmptyState
            icon={Users}
            title="No technician yet"
            message="Invite yours, so they see alarms at once, adjust settings and log maintenance."
          />
        ) : (
          <TechnicianList invitations={team.invitations} />
        )}
      </ScrollContent>
      <ActionBar>
        <WriteButton
          label="Invite a technician"
          purpose="invite a technician"
          icon={UserPlus}
          onPress={() => router.navigate(`/machines/${machineId}/invite`)}
        />
      </ActionBar>
    </>
  );
}

function selectSite({ nickname, siteAddress, siteLat, siteLng }: Site): Site {
  return { nickname, siteAddress, siteLat, siteLng };
}

function TechnicianView({ machineId, team, onRefresh }: TeamViewProps): ReactElement | null {
  const { data: site } = useMachineQuery(machineId, selectSite);
  if (site === undefined) return null;
  return (
    <ScrollContent onRefresh={onRefresh}>
      <SectionHeader title="Owner" />
      <SiteCard site={site} owner={team.owner} />
      <TechnicianList invitations={team.invitations} />
      <LeaveMachineButton machineId={machineId} nickname={site.nickname} />
    </ScrollContent>
  );
}
