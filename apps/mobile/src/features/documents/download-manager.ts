import type { Document } from '@dishwasher/domain/documents/document-schemas';
import { createStore, type Store } from '../../api/store';
import type { Files } from '../../device/device';
import { isFileOfMachine, type FileOwner } from '../../shared/file-names';
import { getFileName, listDownloadedVersions } from './document-files';

export type Transfer = { status: 'downloading'; receivedByteCount: number } | { status: 'failed' };

export interface DownloadManager {
  fileNames: Store<string[]>;
  transfersByDocumentId: Store<Record<string, Transfer | undefined>>;
  loadFileNames: () => Promise<void>;
  /** Deletes every export and document that belongs to none of `machines`. */
  deleteInaccessibleFiles: (machines: FileOwner[]) => Promise<void>;
  /** Never rejects. Older versions are deleted only after the new one is complete. */
  downloadDocument: (
    document: Document,
    request: { url: string; headers: Record<string, string> },
  ) => Promise<'completed' | 'canceled' | 'failed'>;
  cancelDownload: (documentId: string) => void;
  cancelAllDownloads: () => void;
  removeDocument: (document: Document) => Promise<void>;
}

export function createDownloadManager(files: Files): DownloadManager {
  const fileNames = createStore<string[]>([]);
  const transfersByDocumentId = createStore<Record<string, Transfer | undefined>>({});
  const controllersByDocumentId = new Map<string, AbortController>();

  function setTransfer(documentId: string, transfer: Transfer | undefined): void {
    transfersByDocumentId.setState({ ...transfersByDocumentId.getState(), [documentId]: transfer });
  }

  async function loadFileNames(): Promise<void> {
    fileNames.setState(await files.listFileNames());
  }

  async function deleteVersions(document: Document, keptFileName?: string): Promise<void> {
    for (const { fileName } of listDownloadedVersions(document, await files.listFileNames())) {
      if (fileName !== keptFileName) await files.deleteFile(fileName);
    }
    await loadFileNames();
  }

  return {
    fileNames,
    transfersByDocumentId,
    loadFileNames,
    async deleteInaccessibleFiles(machines) {
      for (const fileName of await files.listFileNames()) {
        if (!machines.some((machine) => isFileOfMachine(fileName, machine))) await files.deleteFile(fileName);
      }
      await loadFileNames();
    },
    async downloadDocument(document, request) {
      const fileName = getFileName(document);
      const controller = new AbortController();
      const { signal } = controller;
      controllersByDocumentId.get(document.id)?.abort();
      controllersByDocumentId.set(document.id, controller);

      // After a cancellation, the entry may already belong to a new attempt.
      function updateTransfer(transfer: Transfer | undefined): void {
        if (!signal.aborted) setTransfer(document.id, transfer);
      }

      function reportProgress(receivedByteCount: number): void {
        updateTransfer({ status: 'downloading', receivedByteCount });
      }

      try {
        reportProgress(0);
        await files.downloadFile({ ...request, fileName, signal, onProgress: reportProgress });
        await deleteVersions(document, fileName);
        updateTransfer(undefined);
        return 'completed';
      } catch {
        updateTransfer({ status: 'failed' });
        return signal.aborted ? 'canceled' : 'failed';
      }
    },
    cancelDownload(documentId) {
      controllersByDocumentId.get(documentId)?.abort();
      setTransfer(documentId, undefined);
    },
    cancelAllDownloads: () => controllersByDocumentId.forEach((controller) => controller.abort()),
    removeDocument: (document) => deleteVersions(document),
  };
}
