import type { ReactElement } from 'react';
import { useConnectionStatus } from '../api/runtime-context';
import { Button, type ButtonProps } from '../ui/button';
import { useExplainOffline } from './use-explain-offline';

interface WriteButtonProps extends ButtonProps {
  /** Completes "Connect to …", such as `add a machine`. */
  purpose: string;
}

/** A button that leads to a write. While the phone is offline it is dimmed and explains why. */
export function WriteButton({ purpose, onPress, ...buttonProps }: WriteButtonProps): ReactElement {
  const isOffline = useConnectionStatus() === 'phoneOffline';
  const explainOffline = useExplainOffline();
  return (
    <Button
      isDimmed={isOffline}
      onPress={isOffline ? () => explainOffline(purpose) : onPress}
      {...buttonProps}
    />
  );
}
