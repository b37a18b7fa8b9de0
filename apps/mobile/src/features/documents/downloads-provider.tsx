import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../device/device-context';
import { createDownloadManager, type DownloadManager } from './download-manager';

const DownloadManagerContext = createContext<DownloadManager | null>(null);

export function useDownloadManager(): DownloadManager {
  const manager = use(DownloadManagerContext);
  if (manager === null) throw new Error('useDownloadManager was called outside DownloadsProvider');
  return manager;
}

/** A download outlives its screen but not its session, whose end deletes the files. */
export function DownloadsProvider({ children }: { children: ReactNode }): ReactElement {
  const { files } = useDevice();
  const [manager] = useState(() => createDownloadManager(files));
  useEffect(() => {
    void manager.loadFileNames();
    return manager.cancelAllDownloads;
  }, [manager]);
  return <DownloadManagerContext value={manager}>{children}</DownloadManagerContext>;
}
