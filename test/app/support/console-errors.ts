import { formatWithOptions } from 'node:util';

const errorMessages: string[] = [];

console.error = (...values) => errorMessages.push(formatWithOptions({ depth: 0 }, ...values));

/** wagmi-charts passes dependency arrays to Reanimated's hooks, which ignore them on a phone. */
const IGNORED_WARNING = '[Reanimated] Dependencies should only be used on the web';

const logWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).startsWith(IGNORED_WARNING)) logWarning(...values);
};

/** Returns the errors logged so far and clears them. A test that expects a console error asserts on the result. */
export function takeConsoleErrors(): string[] {
  return errorMessages.splice(0);
}

afterEach(() => {
  const messages = takeConsoleErrors();
  if (messages.length > 0) throw new Error(`console.error was called:\n\n${messages.join('\n\n')}`);
});
