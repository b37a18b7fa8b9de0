import { useRouter } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import type { CachedMachine } from '../../api/machine-cache';
import { formatCount } from '../../format/numbers';
import { ListRow } from '../../ui/list-row';

export function ParametersLink({ machine }: { machine: CachedMachine }): ReactElement {
  const router = useRouter();
  const { id, parameterCount } = machine;
  return (
    <ListRow
      icon={SlidersHorizontal}
      title="Parameters"
      subtitle={parameterCount ? formatCount(parameterCount, 'setting') : 'The machine’s settings'}
      onPress={() => router.navigate(`/machines/${id}/parameters`)}
    />
  );
}
