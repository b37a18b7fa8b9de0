/** Returns one JSON object, or one `name: value` line per field. */
export function formatFields(fields: Record<string, string>, isJson = false): string {
  if (isJson) return JSON.stringify(fields);
  return Object.entries(fields)
    .map(([name, value]) => `${name}: ${value}`)
    .join('\n');
}
