import type { Role } from '@dishwasher/domain/accounts/account-schemas';
import type { ReactElement } from 'react';
import { ROLE_APPEARANCES } from '../../shared/role-appearance';
import { ChoiceCard } from '../../ui/choice-row';
import { Field } from '../../ui/field';
import { Column } from '../../ui/flex';

const ROLES: Role[] = ['manager', 'service'];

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
        {ROLES.map((role) => (
          <ChoiceCard
            key={role}
            icon={ROLE_APPEARANCES[role].icon}
            title={ROLE_APPEARANCES[role].label}
            subtitle={ROLE_APPEARANCES[role].description}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </Column>
    </Field>
  );
}
