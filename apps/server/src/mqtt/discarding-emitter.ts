type Callback = () => void;

function callSoon(callback?: Callback): void {
  if (callback !== undefined) queueMicrotask(callback);
}

/**
 * The broker's `mq` option. Machines never receive each other's messages, and the server publishes straight
 * to one client, so matching each message against the fleet's subscriptions would be wasted work.
 */
export const discardingEmitter = {
  emit: (_packet: unknown, done?: Callback): void => callSoon(done),
  on: (_topic: string, _listener: unknown, done?: Callback): void => callSoon(done),
  removeListener: (_topic: string, _listener: unknown, done?: Callback): void => callSoon(done),
  close: callSoon,
};
