import { expect } from 'vitest';
import { createCycle, createTelemetry } from '../../../../bench/data/messages';
import { type FleetMachine, seedOwnedMachines } from '../../../../bench/data/seed-fleet';
import type { Deployment } from '../../../../bench/harness/deployment';
import type { MachineClient } from '../../../../bench/harness/machine-client';
import type { ServerProcess } from '../../../../bench/harness/server-process';
import { connectMachine } from './clients';

const MACHINE_COUNT = 20;
const RECORDS_BEFORE_FAULT = 4;
const RECORDS_AFTER_FAULT = 3;

interface Publisher {
  machine: FleetMachine;
  /** The records are numbered from 0. Even ones are cycles, and odd ones are alarms. */
  acknowledgedCount: number;
}

async function publishRecords(client: MachineClient, publisher: Publisher, endCount: number) {
  for (; publisher.acknowledgedCount < endCount; publisher.acknowledgedCount += 1) {
    const recordNumber = publisher.acknowledgedCount;
    const alarms = [{ code: String(recordNumber), severity: 'warning' }];
    if (recordNumber % 2 === 0) await client.publish('cycles', createCycle(recordNumber));
    else await client.publish('telemetry', { ...createTelemetry(publisher.machine.serial), alarms });
  }
}

async function listStoredNumbers({ database }: Deployment, { id }: FleetMachine) {
  const cycles = await database
    .selectFrom('cycles')
    .select('cycleNumber')
    .where('machineId', '=', id)
    .execute();
  const alarms = await database.selectFrom('alarms').select('code').where('machineId', '=', id).execute();
  const numbers = [
    ...cycles.map(({ cycleNumber }) => cycleNumber),
    ...alarms.map(({ code }) => Number(code)),
  ];
  return numbers.sort((first, second) => first - second);
}

/** Publishes cycles and alarms from many machines, and runs `injectFault` while messages are in flight. */
export async function runLoadUntilFault(
  deployment: Deployment,
  server: ServerProcess,
  injectFault: () => Promise<unknown>,
) {
  const machines = await seedOwnedMachines(deployment, MACHINE_COUNT);
  const publishers = machines.map((machine) => ({ machine, acknowledgedCount: 0 }));
  const disconnections = Promise.allSettled(
    publishers.map(async (publisher) =>
      publishRecords(await connectMachine(server, publisher.machine), publisher, Infinity),
    ),
  );
  await expect
    .poll(() => Math.min(...publishers.map(({ acknowledgedCount }) => acknowledgedCount)))
    .toBeGreaterThanOrEqual(RECORDS_BEFORE_FAULT);
  await injectFault();
  await disconnections;
  return publishers;
}

/** Reconnects each machine, which resends its unacknowledged record and continues. */
export async function resumeLoad(server: ServerProcess, publishers: Publisher[]) {
  await Promise.all(
    publishers.map(async (publisher) => {
      const client = await connectMachine(server, publisher.machine);
      await publishRecords(client, publisher, publisher.acknowledgedCount + RECORDS_AFTER_FAULT);
    }),
  );
}

export async function expectEachRecordStoredOnce(deployment: Deployment, publishers: Publisher[]) {
  for (const { machine, acknowledgedCount } of publishers) {
    expect(await listStoredNumbers(deployment, machine)).toEqual([...Array(acknowledgedCount).keys()]);
  }
}
