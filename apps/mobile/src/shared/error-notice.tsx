import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { getErrorCode } from '../api/api-error';
import { getErrorText } from '../api/error-texts';
import { Notice } from '../ui/notice';

/** The failure of a write, shown above its submit button. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  if (error === null) return null;
  const message = getErrorText(error);
  if (getErrorCode(error) === 'phoneOffline') {
    return <Notice tone="warning" icon={CloudOff} message={message} isAlert />;
  }
  return <Notice tone="critical" message={message} isAlert />;
}
