import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { formatNumber } from '../../format/numbers';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useCycleExport, type ExportRequest } from './use-cycle-export';

const PROGRESS_TITLES = { pdf: 'Preparing the report', csv: 'Preparing the spreadsheet' };

interface ExportOption extends Omit<ExportRequest, 'machine'> {
  title: string;
  subtitle: string;
  icon: LucideIcon;
}

function listOptions(range: ExportRequest['range']): ExportOption[] {
  const options: ExportOption[] = [
    { title: 'Inspection report', subtitle: 'PDF, ready to sign', icon: FileText, format: 'pdf', range },
    { title: 'Spreadsheet', subtitle: 'CSV, one row per cycle', icon: FileSpreadsheet, format: 'csv', range },
  ];
  if (range.from === undefined) return options;
  return [
    ...options,
    { title: 'Complete report', subtitle: 'PDF, all records so far', icon: Files, format: 'pdf', range: {} },
  ];
}

/** The export formats of one machine, replaced by the progress while an export runs. */
export function ExportOptions({ machine, range }: Omit<ExportRequest, 'format'>): ReactElement {
  const { progress, errorText, startExport, cancelExport } = useCycleExport();
  useAnnouncement(progress && PROGRESS_TITLES[progress.request.format]);
  if (progress !== null) {
    const { request, receivedByteCount } = progress;
    return (
      <Card>
        <Row accessible gap="md">
          <Spinner color="accent" />
          <Column flex={1}>
            <Text weight="semibold">{PROGRESS_TITLES[request.format]}</Text>
            <Text variant="secondary" color="textMuted" isTabular>
              {receivedByteCount === 0
                ? 'Collecting the records'
                : `${formatNumber(Math.ceil(receivedByteCount / 1000))} kB received`}
            </Text>
          </Column>
        </Row>
        <Button label="Cancel export" variant="secondary" size="medium" onPress={cancelExport} />
      </Card>
    );
  }
  return (
    <>
      {errorText !== null && <Notice tone="critical" message={errorText} isAlert />}
      <ListGroup>
        {listOptions(range).map(({ title, subtitle, icon, ...request }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            icon={icon}
            trailing={<Icon icon={Share} color="accent" />}
            onPress={() => void startExport({ machine, ...request })}
          />
        ))}
      </ListGroup>
    </>
  );
}
