import type { ReactElement } from 'react';
import { getErrorText } from '../api/error-texts';
import { Notice } from '../ui/notice';

interface LoadErrorNoticeProps {
  /** Completes "… didn’t load", such as `The history`. */
  subject: string;
  error: Error;
  onRetry: () => void;
}

/** Replaces one part of a screen whose other data has loaded. */
export function LoadErrorNotice({ subject, error, onRetry }: LoadErrorNoticeProps): ReactElement {
  return (
    <Notice
      tone="neutral"
      title={`${subject} didn’t load`}
      message={getErrorText(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
