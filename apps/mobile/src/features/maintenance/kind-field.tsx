import {
  maintenanceEntrySchema,
  type MaintenanceKind,
} from '@dishwasher/domain/maintenance/maintenance-schemas';
import type { ReactElement } from 'react';
import { ChoiceCard } from '../../ui/choice-row';
import { Field } from '../../ui/field';
import { Column } from '../../ui/flex';
import { KIND_APPEARANCES } from './maintenance-appearance';

interface KindFieldProps {
  kind: MaintenanceKind;
  onChange: (kind: MaintenanceKind) => void;
}

export function KindField({ kind, onChange }: KindFieldProps): ReactElement {
  return (
    <Field label="Type">
      <Column role="radiogroup" aria-label="Type" gap="sm">
        {maintenanceEntrySchema.shape.kind.options.map((option) => (
          <ChoiceCard
            key={option}
            isSelected={option === kind}
            onPress={() => onChange(option)}
            {...KIND_APPEARANCES[option]}
          />
        ))}
      </Column>
    </Field>
  );
}
