import { type ReactElement, useState } from 'react';
import type { MachineSummary } from '../../../control/control-responses';
import type { MachineFaults } from '../../../control/control-schemas';
import type { PhoneControls } from '../../../fake-device/phone-controls';
import { useControlMutation, useControlQuery } from './control-queries';
import { SelectField, SwitchField } from './fields';
import { MachineLabel } from './machine-label';

const FAULTS: { name: keyof MachineFaults; label: string }[] = [
  { name: 'criticalAlarm', label: 'Critical alarm' },
  { name: 'doorOpen', label: 'Door open' },
  { name: 'coldRinse', label: 'Cold rinse' },
  { name: 'rejectCommands', label: 'Rejects commands' },
  { name: 'ignoreCommands', label: 'Ignores commands' },
  { name: 'disconnected', label: 'Disconnected' },
];

function getMachineName({ nickname, model, serial }: MachineSummary): string {
  return `${nickname ?? `Unclaimed ${model}`} · ${serial}`;
}

export function MachineSection({ controls }: { controls: PhoneControls }): ReactElement {
  const { data: machines = [], error } = useControlQuery('machines', (control) => control.listMachines());
  const { mutate, error: mutationError } = useControlMutation();
  const [selectedSerial, setSelectedSerial] = useState<string>();
  const machine =
    machines.find(({ serial }) => serial === selectedSerial) ??
    machines.find(({ isClaimed }) => !isClaimed) ??
    machines[0];
  // The default selection is kept, or pairing that machine would select another one.
  if (selectedSerial === undefined && machine !== undefined) setSelectedSerial(machine.serial);
  const errorMessage = (error ?? mutationError)?.message;

  return (
    <section>
      <h2>Simulated machine</h2>
      {machine !== undefined && (
        <>
          <SelectField
            label="Machine"
            value={machine.serial}
            optionLabels={Object.fromEntries(
              machines.map((option) => [option.serial, getMachineName(option)]),
            )}
            onChange={setSelectedSerial}
          />
          <MachineLabel machine={machine} controls={controls} />
          {FAULTS.map(({ name, label }) => (
            <SwitchField
              key={name}
              label={label}
              isOn={machine.faults[name]}
              onChange={(isOn) =>
                mutate((control) => control.updateMachine(machine.serial, { faults: { [name]: isOn } }))
              }
            />
          ))}
          <div className="actions">
            <button onClick={() => mutate((control) => control.startCycleAtPanel(machine.serial))}>
              Start at the machine
            </button>
            <button onClick={() => mutate((control) => control.fastForwardMachine(machine.serial, 30))}>
              Skip 30 s
            </button>
            <button
              onClick={() =>
                mutate(async (control) => setSelectedSerial((await control.createMachine()).serial))
              }
            >
              New machine
            </button>
          </div>
        </>
      )}
      {errorMessage !== undefined && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
