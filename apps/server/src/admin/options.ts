import { modelCodeSchema } from '@dishwasher/domain/models/model-schemas';
import { serialSchema } from '@dishwasher/domain/pairing/pairing-schemas';
import { InvalidArgumentError, Option } from 'commander';
import type { z } from 'zod';

/** Returns an option whose value `schema` validates and normalizes. */
export function createOption(flags: string, description: string, schema: z.ZodType): Option {
  return new Option(flags, description).argParser((value) => {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join(' '));
  });
}

export function createSerialOption(): Option {
  return createOption('--serial <serial>', 'serial number of the machine', serialSchema);
}

export function createModelOption(): Option {
  return createOption('--model <model>', 'model code, such as H-500', modelCodeSchema).makeOptionMandatory();
}

export function createLabelsOption(): Option {
  return new Option('--labels <file>', 'also write the QR labels to this new PDF file');
}

export function createJsonOption(): Option {
  return new Option('--json', 'print JSON');
}
