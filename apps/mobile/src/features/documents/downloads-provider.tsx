import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useMachinesQuery } from '../../api/machine-queries';
import { useDevice } from '../../device/device-context';
import { createDownloadManager, type DownloadManager } from './download-manager';

const DownloadManagerContext = createContext<DownloadManager | null>(null);

export function useDownloadManager(): DownloadManager {
  const manager = use(DownloadManagerContext);
  if (manager === null) throw new Error('useDownloadManager was called outside DownloadsProvider');
  return manager;
}

/** A download outlives its screen but not its session. A file is kept only while its machine is listed. */
export function DownloadsProvider({ children }: { children: ReactNode }): ReactElement {
  const { files } = useDevice();
  const [manager] = useState(() => createDownloadManager(files));
  const { data: machines } = useMachinesQuery((listedMachines) =>
    listedMachines.map(({ serial, model }) => ({ serial, model })),
  );

  useEffect(() => {
    void manager.loadFileNames();
    return manager.cancelAllDownloads;
  }, [manager]);
  useEffect(() => {
    if (machines !== undefined) void manager.deleteInaccessibleFiles(machines);
  }, [machines, manager]);

  return <DownloadManagerContext value={manager}>{children}</DownloadManagerContext>;
}
