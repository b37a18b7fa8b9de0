/** partysocket constructs a global MessageEvent for each message. React Native and Expo define none. */
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data: unknown }) {
    super(type);
    this.data = data;
  }
}

Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
