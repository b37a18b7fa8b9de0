import type { Role } from '@dishwasher/domain/accounts/account-schemas';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { ChoiceCard } from '../../ui/choice-row';
import { Field } from '../../ui/field';
import { Column } from '../../ui/flex';

const ROLE_OPTIONS = [
  { role: 'manager', icon: ChefHat, title: 'Kitchen Manager', subtitle: 'I run a kitchen and its machines' },
  { role: 'service', icon: Wrench, title: 'Service User', subtitle: 'I’m a certified technician' },
] as const;

export function RoleField({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactElement {
  return (
    <Field label="Your role" hint="The role can’t be changed later.">
      <Column role="radiogroup" aria-label="Your role" gap="sm">
        {ROLE_OPTIONS.map(({ role, ...option }) => (
          <ChoiceCard key={role} isSelected={role === value} onPress={() => onChange(role)} {...option} />
        ))}
      </Column>
    </Field>
  );
}
