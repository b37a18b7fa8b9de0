import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { WriteButton } from '../../shared/write-button';
import type { ButtonProps } from '../../ui/button';

export function AddMachineButton({
  label = 'Add machine',
  ...buttonProps
}: Partial<Pick<ButtonProps, 'label' | 'icon' | 'size'>>): ReactElement {
  const router = useRouter();
  return (
    <WriteButton
      label={label}
      accessibilityLabel="Add machine"
      purpose="add a machine"
      onPress={() => router.navigate('/pair')}
      {...buttonProps}
    />
  );
}
