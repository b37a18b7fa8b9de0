import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useConnectionStatus } from '../api/runtime-context';
import { Button, type ButtonProps } from '../ui/button';
import { useShowToast } from '../ui/toast';

interface WriteButtonProps extends ButtonProps {
  /** Completes "Connect to …", such as `add a machine`. */
  purpose: string;
}

/** A button that leads to a write. While the phone is offline it is dimmed and explains why. */
export function WriteButton({ purpose, onPress, ...buttonProps }: WriteButtonProps): ReactElement {
  const isOffline = useConnectionStatus() === 'phoneOffline';
  const showToast = useShowToast();

  function explainRefusal(): void {
    showToast({ icon: CloudOff, message: `You’re offline. Connect to ${purpose}.` });
  }

  return <Button isDimmed={isOffline} onPress={isOffline ? explainRefusal : onPress} {...buttonProps} />;
}
