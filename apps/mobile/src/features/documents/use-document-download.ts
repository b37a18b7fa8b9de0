import { documentEndpoints } from '@dishwasher/domain/documents/document-endpoints';
import type { Document } from '@dishwasher/domain/documents/document-schemas';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { buildDownloadRequest } from '../../api/api-client';
import { useRuntime } from '../../api/runtime-context';
import { useStore } from '../../api/store';
import { useExplainOffline } from '../../shared/use-explain-offline';
import { useShowToast } from '../../ui/toast';
import { listDownloadedVersions, type DownloadedVersion } from './document-files';
import { getDocumentTitle } from './document-title';
import type { Transfer } from './download-manager';
import { useDownloadManager } from './downloads-provider';

interface DocumentDownload {
  transfer: Transfer | undefined;
  /** The newest version on the phone. It can be older than the published one. */
  downloaded: DownloadedVersion | undefined;
  startDownload: () => Promise<void>;
  cancelDownload: () => void;
  openFile: (fileName: string) => void;
  confirmRemoval: () => Promise<void>;
}

export function useDocumentDownload(machineId: string, document: Document): DocumentDownload {
  const runtime = useRuntime();
  const { files, haptics, system } = runtime.device;
  const showToast = useShowToast();
  const explainOffline = useExplainOffline();
  const manager = useDownloadManager();
  const { subscribe, getState: getTransfers } = manager.transfersByDocumentId;
  const transfer = useSyncExternalStore(subscribe, () => getTransfers()[document.id]);
  const [downloaded] = listDownloadedVersions(document, useStore(manager.fileNames));

  async function startDownload(): Promise<void> {
    if (runtime.connection.getState() === 'phoneOffline') return explainOffline('download');
    const params = { machineId, documentId: document.id };
    const request = buildDownloadRequest(runtime, documentEndpoints.downloadDocument, { params });
    const outcome = await manager.downloadDocument(document, request);
    if (outcome === 'canceled') return;
    const isCompleted = outcome === 'completed';
    haptics.playFeedback(isCompleted ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(
      `${getDocumentTitle(document)} ${isCompleted ? 'is on this phone' : 'didn’t download'}`,
    );
  }

  function openFile(fileName: string): void {
    files
      .openFile(fileName, documentEndpoints.downloadDocument.contentType)
      .catch(() => showToast({ icon: CircleAlert, message: 'Couldn’t open this document.' }));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await system.requestConfirmation({
      title: 'Remove from this phone?',
      message: `You need a connection to download “${getDocumentTitle(document)}” again.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await manager
      .removeDocument(document)
      .catch(() => showToast({ icon: CircleAlert, message: 'Couldn’t remove this document.' }));
  }

  const cancelDownload = (): void => manager.cancelDownload(document.id);
  return { transfer, downloaded, startDownload, cancelDownload, openFile, confirmRemoval };
}
