import type { DayRange } from '@dishwasher/domain/haccp/cycle-schemas';
import { haccpEndpoints } from '@dishwasher/domain/haccp/haccp-endpoints';
import type { Machine } from '@dishwasher/domain/machines/machine-schemas';
import { useEffect, useRef, useState } from 'react';
import { buildDownloadRequest, callEndpoint } from '../../api/api-client';
import { ApiError } from '../../api/api-error';
import { getErrorText } from '../../api/error-texts';
import type { Runtime } from '../../api/runtime';
import { useRuntime } from '../../api/runtime-context';
import type { Files } from '../../device/device';
import { formatExportFileName, isExportFileName } from '../../shared/file-names';

const EXPORT_ENDPOINTS = { pdf: haccpEndpoints.exportCyclesPdf, csv: haccpEndpoints.exportCyclesCsv };

export interface ExportRequest {
  machine: Pick<Machine, 'id' | 'serial'>;
  format: keyof typeof EXPORT_ENDPOINTS;
  /** An empty range exports every record. */
  range: DayRange;
}

interface ExportProgress {
  request: ExportRequest;
  receivedByteCount: number;
}

interface CycleExport {
  /** Null unless an export is running. */
  progress: ExportProgress | null;
  /** User text for the failure of the last export. */
  errorText: string | null;
  /** Downloads the file and opens the share sheet. Never rejects. */
  startExport: (request: ExportRequest) => Promise<void>;
  cancelExport: () => void;
}

/** Runs one export at a time. Starting another one or unmounting cancels it. */
export function useCycleExport(): CycleExport {
  const runtime = useRuntime();
  const { files, haptics } = runtime.device;
  const abortControllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    setProgress(null);
  }

  async function startExport(request: ExportRequest): Promise<void> {
    cancelExport();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    function reportProgress(receivedByteCount: number): void {
      if (!signal.aborted) setProgress({ request, receivedByteCount });
    }

    setErrorText(null);
    reportProgress(0);
    try {
      const fileName = await downloadExport(runtime, request, signal, reportProgress);
      if (signal.aborted) return;
      setProgress(null);
      haptics.playFeedback('success');
      await files.shareFile(fileName, EXPORT_ENDPOINTS[request.format].contentType);
    } catch (error) {
      if (signal.aborted) return;
      cancelExport();
      haptics.playFeedback('error');
      setErrorText(error instanceof ApiError ? getErrorText(error) : 'The export didn’t finish. Try again.');
    }
  }

  return { progress, errorText, startExport, cancelExport };
}

/** Returns the name of the downloaded file. */
async function downloadExport(
  runtime: Runtime,
  request: ExportRequest,
  signal: AbortSignal,
  onProgress: (receivedByteCount: number) => void,
): Promise<string> {
  const { files } = runtime.device;
  const input = { params: { machineId: request.machine.id }, query: request.range };
  // A failed download has no error code, so this request detects an offline phone or a lost access first.
  await callEndpoint(runtime, haccpEndpoints.countCycles, input);
  await deleteEarlierExports(files);
  const fileName = getFileName(request);
  const downloadRequest = buildDownloadRequest(runtime, EXPORT_ENDPOINTS[request.format], input);
  await files.downloadFile({ ...downloadRequest, fileName, signal, onProgress });
  return fileName;
}

function getFileName({ machine, format, range }: ExportRequest): string {
  const days = [range.from, range.to].filter((day) => day !== undefined);
  return formatExportFileName(machine.serial, days, format);
}

/** On Android the receiving app reads a file after the share sheet closes, so it is kept until the next export. */
async function deleteEarlierExports(files: Files): Promise<void> {
  const fileNames = (await files.listFileNames()).filter(isExportFileName);
  await Promise.all(fileNames.map((name) => files.deleteFile(name)));
}
