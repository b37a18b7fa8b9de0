import type { Document } from '@dishwasher/domain/documents/document-schemas';
import dayjs from 'dayjs';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../format/numbers';
import type { ColorName } from '../../ui/colors';
import { Column, Row } from '../../ui/flex';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ProgressRing } from '../../ui/progress-ring';
import { useIsCompact } from '../../ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { getDocumentTitle } from './document-title';
import type { Transfer } from './download-manager';
import { formatFileSize } from './file-size';
import { useDocumentDownload } from './use-document-download';

interface DocumentRowProps {
  machineId: string;
  document: Document;
  icon: LucideIcon;
}

export function DocumentRow({ machineId, document, icon }: DocumentRowProps): ReactElement {
  const isCompact = useIsCompact();
  const { transfer, downloaded, ...actions } = useDocumentDownload(machineId, document);
  const { version, sizeBytes } = document;
  const title = getDocumentTitle(document);
  const isCurrent = downloaded?.version === version;
  const isOutdated = downloaded !== undefined && !isCurrent;
  const isDownloading = transfer?.status === 'downloading';
  const hasFailed = transfer?.status === 'failed';
  const { text, color } = describeDocument(document, downloaded?.version, transfer);

  function getPressHandler(): (() => void) | undefined {
    if (downloaded) return () => actions.openFile(downloaded.fileName);
    return isDownloading ? undefined : () => void actions.startDownload();
  }

  const downloadIcon = <Icon icon={hasFailed ? RotateCw : Download} color="accent" size={22} />;
  const statusIcon = isCurrent ? CircleCheck : icon;
  const isDownloadRow = !downloaded && !isDownloading;
  return (
    <Row style={!isDownloadRow && styles.rowWithActions}>
      <Column flex={1} style={!isDownloadRow && styles.content}>
        <ListRow
          aria-label={
            isDownloading && !downloaded ? undefined : `${downloaded ? 'Open' : 'Download'} ${title}, ${text}`
          }
          icon={isCompact && isOutdated ? undefined : statusIcon}
          tone={isCurrent ? 'success' : 'accent'}
          title={title}
          subtitle={text}
          subtitleColor={color}
          trailing={isDownloadRow && downloadIcon}
          onPress={getPressHandler()}
        />
      </Column>
      {isDownloading && (
        <RowAction label={`Cancel download of ${title}`} onPress={actions.cancelDownload}>
          <ProgressRing fraction={transfer.receivedByteCount / sizeBytes} size={28} strokeWidth={3}>
            <Icon icon={X} color="accent" size={14} />
          </ProgressRing>
        </RowAction>
      )}
      {isOutdated && !isDownloading && (
        <RowAction
          label={`Update ${title} to version ${version}`}
          onPress={() => void actions.startDownload()}
        >
          {downloadIcon}
        </RowAction>
      )}
      {downloaded && !isDownloading && (
        <RowAction label={`Remove ${title} from this phone`} onPress={() => void actions.confirmRemoval()}>
          <Icon icon={Trash2} color="textMuted" />
        </RowAction>
      )}
    </Row>
  );
}

function describeDocument(
  { kind, version, sizeBytes, publishedAt }: Document,
  downloadedVersion: string | undefined,
  transfer: Transfer | undefined,
): { text: string; color?: ColorName } {
  if (transfer?.status === 'downloading') {
    return { text: joinParts('Downloading', formatFileSize(sizeBytes, transfer.receivedByteCount)) };
  }
  if (transfer?.status === 'failed') return { text: 'Download failed', color: 'critical' };
  // The title of a software note already names its version.
  const edition = kind === 'firmware' ? dayjs(publishedAt).format('D MMM YYYY') : `Version ${version}`;
  if (downloadedVersion === undefined) return { text: joinParts(edition, formatFileSize(sizeBytes)) };
  if (downloadedVersion === version) return { text: joinParts(edition, 'on this phone') };
  return { text: `${edition} available\nYou have version ${downloadedVersion}`, color: 'accent' };
}

interface RowActionProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

function RowAction({ label, onPress, children }: RowActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.action}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rowWithActions: { paddingRight: 3 },
  // An action has its own margin around its icon, so it replaces the row's padding.
  content: { marginRight: -SPACING.lg },
  action: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
