import type { DocumentList } from '@dishwasher/domain/documents/document-schemas';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { MISSING_VALUE } from '../../format/numbers';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import type { ColorName } from '../../ui/colors';
import { Column, Row } from '../../ui/flex';
import { Metric } from '../../ui/metric';
import { Text } from '../../ui/text';

export function SoftwareCard({ software }: Pick<DocumentList, 'software'>): ReactElement {
  const { installedVersion, latestVersion, isUpdateAvailable } = software;
  const isUpToDate = !isUpdateAvailable && installedVersion !== null && latestVersion !== null;
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text role="heading" variant="headline">
          Software
        </Text>
        {isUpdateAvailable && <Chip label="Update available" icon={ArrowUp} tone="accent" />}
        {isUpToDate && <Chip label="Up to date" icon={Check} tone="success" />}
      </Row>
      <Row gap="md" align="flex-start">
        <VersionMetric label="Installed" version={installedVersion} />
        <VersionMetric label="Latest" version={latestVersion} color={isUpdateAvailable ? 'accent' : 'text'} />
      </Row>
      {isUpdateAvailable && (
        <Text variant="secondary" color="textMuted">
          A technician installs it at the machine.
        </Text>
      )}
      {installedVersion === null && (
        <Text variant="secondary" color="textMuted">
          The installed version shows once the machine has connected.
        </Text>
      )}
    </Card>
  );
}

interface VersionMetricProps {
  label: string;
  version: string | null;
  color?: ColorName;
}

function VersionMetric({ label, version, color }: VersionMetricProps): ReactElement {
  return (
    <Column accessible flex={1}>
      <Metric value={version ?? MISSING_VALUE} color={color} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}
