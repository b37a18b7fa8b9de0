import { act, renderHook } from '@testing-library/react-native';
import { useParameterDrafts } from './use-parameter-drafts';

const TANK_TEMPERATURE = {
  code: 'P01',
  label: 'Tank temperature',
  group: 'Temperatures',
  value: 60,
  unit: '°C',
  min: 50,
  max: 70,
  editableBy: 'service',
} as const;

/** Drafts 62 while the machine has 60. */
async function renderDraft() {
  const { result, rerender } = await renderHook(
    (value: number) => useParameterDrafts([{ ...TANK_TEMPERATURE, value }]),
    { initialProps: 60 },
  );
  await act(() => result.current.setDraft(TANK_TEMPERATURE, 62));
  return { result, reportMachineValue: rerender };
}

test('does not restore a draft that the machine has already applied', async () => {
  const { result, reportMachineValue } = await renderDraft();
  await reportMachineValue(62);

  await reportMachineValue(64);

  expect(result.current.drafts).toEqual([]);
});

test('drops a conflicting draft when the machine’s value is preferred', async () => {
  const { result, reportMachineValue } = await renderDraft();
  await reportMachineValue(61);

  await act(() => result.current.resolveConflicts('machine'));

  expect(result.current.drafts).toEqual([]);
});

test('expects the machine’s new value when the draft is preferred', async () => {
  const { result, reportMachineValue } = await renderDraft();
  await reportMachineValue(61);

  await act(() => result.current.resolveConflicts('draft'));

  expect(result.current.drafts).toMatchObject([{ value: 62, expectedValue: 61, hasConflict: false }]);
});
