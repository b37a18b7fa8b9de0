import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressTab(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

export async function signIn({ email, password }: { email: string; password: string }) {
  await fillFields({ 'E-mail': email, Password: password });
  await pressButton('Sign in');
}
