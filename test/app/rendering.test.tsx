import { screen, waitFor } from '@testing-library/react-native';
import * as textModule from '../../apps/mobile/src/ui/text';
import { backend } from './support/backend';
import { renderApp } from './support/render-app';

// Text is not memoized, so it renders whenever its parent does. Each test repeats its observation in
// `waitFor`, because the app's initial requests also cause renders.
const textSpy = jest.spyOn(textModule, 'Text');

function listRenderedTexts() {
  return textSpy.mock.calls
    .map(([{ children }]) => children)
    .filter((children) => typeof children === 'string');
}

async function waitForCountdownChanges(changeCount: number) {
  for (let index = 0; index < changeCount; index++) {
    const previousText = screen.getByRole('timer').children.join('');
    await waitFor(() => expect(screen.getByRole('timer')).not.toHaveTextContent(previousText));
  }
}

test('a telemetry event re-renders only the card of its machine', async () => {
  const { manager } = await backend.createManagerWithMachine({ state: { status: 'washing' } });
  await backend.createPairedMachine(manager, { nickname: 'Bar' });
  await renderApp({ account: manager });
  await screen.findByText('Bar');

  await waitFor(async () => {
    textSpy.mockClear();
    await waitFor(() => expect(listRenderedTexts()).toContain('Main kitchen'));

    for (const text of ['Bar', 'Machines', 'Cycles today']) expect(listRenderedTexts()).not.toContain(text);
  });
});

test('the countdown re-renders no other text of the screen', async () => {
  const { manager, machine } = await backend.createManagerWithMachine({ state: { status: 'washing' } });
  await backend.control.updateMachine(machine.serial, { faults: { disconnected: true } });
  await renderApp({ account: manager, path: `/machines/${machine.id}` });
  await screen.findByRole('timer');

  await waitFor(async () => {
    textSpy.mockClear();
    await waitForCountdownChanges(3);

    expect(listRenderedTexts()).toEqual([]);
  });
});
