export const MAX_MESSAGE_BYTES = 256 * 1024;

export const MACHINE_TOPICS = ['telemetry', 'configuration', 'cycles', 'command-results'] as const;

export const SERVER_TOPICS = ['commands', 'errors'] as const;
export type ServerTopic = (typeof SERVER_TOPICS)[number];

export function getTopicPath(serial: string, topic: string): string {
  return `machines/${serial}/${topic}`;
}
