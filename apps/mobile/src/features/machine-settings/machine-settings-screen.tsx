import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useMachineQuery } from '../../api/machine-queries';
import { useUser } from '../../api/user-context';
import { MISSING_VALUE } from '../../format/numbers';
import { QueryView } from '../../shared/query-view';
import { WriteButton } from '../../shared/write-button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/flex';
import { ListGroup } from '../../ui/list-group';
import { MachineIllustration } from '../../ui/machine-illustration';
import { ScrollContent } from '../../ui/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { MachineScreen } from '../machines/machine-screen';
import { useMachineId } from '../machines/use-machine-id';
import { getTimeZoneOption } from '../pairing/time-zones';
import { DirectionsRow, hasSiteLocation } from './directions-row';
import { LeaveMachineButton } from './leave-machine-button';
import { selectMachineSettings } from './machine-settings';

const SKELETON = (
  <>
    <SkeletonBlock height={170} />
    <SkeletonBlock height={16} width={60} />
    <SkeletonBlock height={150} />
    <SkeletonBlock height={16} width={80} />
    <SkeletonBlock height={150} />
  </>
);

export function MachineSettingsScreen(): ReactElement {
  const router = useRouter();
  const machineId = useMachineId();
  const isOwner = useUser().role === 'manager';
  const query = useMachineQuery(machineId, selectMachineSettings);
  return (
    <MachineScreen title="Machine settings">
      <QueryView query={query} skeleton={SKELETON}>
        {({ kind, model, modelName, serial, firmwareVersion, site }) => (
          <ScrollContent onRefresh={query.refetch}>
            <Card>
              <Row gap="lg">
                <MachineIllustration kind={kind} size={80} />
                <Column flex={1}>
                  <Text variant="title">{site.nickname}</Text>
                  <Text variant="secondary" color="textMuted">
                    {modelName}
                  </Text>
                </Column>
              </Row>
              {isOwner && (
                <WriteButton
                  purpose="edit this machine"
                  label="Edit name and site"
                  variant="secondary"
                  size="medium"
                  icon={Pencil}
                  onPress={() => router.navigate(`/machines/${machineId}/edit`)}
                />
              )}
            </Card>
            <SectionHeader title="Site" />
            <ListGroup>
              <ValueRow label="Name" value={site.siteName || 'Not set'} />
              <ValueRow label="Time zone" value={getTimeZoneOption(site.timeZone).city} />
              {hasSiteLocation(site) ? (
                <DirectionsRow site={site} />
              ) : (
                <ValueRow label="Address" value="Not set" />
              )}
            </ListGroup>
            <SectionHeader title="Machine" />
            <ListGroup>
              <ValueRow label="Model" value={model} />
              <ValueRow label="Serial number" value={serial} />
              <ValueRow label="Software" value={firmwareVersion ?? MISSING_VALUE} />
            </ListGroup>
            {isOwner ? (
              <WriteButton
                purpose="remove this machine"
                label="Remove this machine"
                variant="destructive"
                icon={Trash2}
                onPress={() => router.navigate(`/machines/${machineId}/remove`)}
              />
            ) : (
              <LeaveMachineButton machineId={machineId} nickname={site.nickname} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </MachineScreen>
  );
}
