import type { System } from '../../apps/mobile/src/device/device';
import type { PhoneActivity } from './phone-state';
import type { Store } from './store';

interface FakeSystem extends System {
  pressDialogButton: (label: string) => void;
  pressBackButton: () => void;
}

export function createFakeSystem(activity: Store<PhoneActivity>): FakeSystem {
  let resolveConfirmation: ((isConfirmed: boolean) => void) | undefined;
  const backButtonListeners = new Set<() => void>();

  return {
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => {
        resolveConfirmation = resolve;
        activity.setState({ confirmation });
      }),
    pressDialogButton(label) {
      const { confirmation } = activity.getState();
      if (confirmation === null) throw new Error(`cannot press "${label}": no dialog is open`);
      const { confirmLabel, cancelLabel } = confirmation;
      if (label !== confirmLabel && label !== cancelLabel) {
        throw new Error(`cannot press "${label}": the buttons are "${confirmLabel}" and "${cancelLabel}"`);
      }
      activity.setState({ confirmation: null });
      resolveConfirmation?.(label === confirmLabel);
    },
    openSettings: () =>
      Promise.resolve(activity.setState({ settingsOpenCount: activity.getState().settingsOpenCount + 1 })),
    openDirections: (destination) =>
      Promise.resolve(
        activity.setState({ destinations: [...activity.getState().destinations, destination] }),
      ),
    subscribeToBackButton(listener) {
      backButtonListeners.add(listener);
      return () => backButtonListeners.delete(listener);
    },
    pressBackButton() {
      const listener = [...backButtonListeners].at(-1);
      if (listener === undefined) throw new Error('cannot press the back button: no screen has subscribed');
      listener();
    },
    hideSplashScreen: () => activity.setState({ isSplashScreenVisible: false }),
    createUuid: () => crypto.randomUUID(),
  };
}
