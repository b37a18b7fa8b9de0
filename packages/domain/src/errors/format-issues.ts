import { z } from 'zod';

const MAX_ISSUE_COUNT = 5;

/** Returns one line that names each invalid field, such as `alarms[0].code: Invalid input`. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => `${z.core.toDotPath(issue.path) || 'payload'}: ${issue.message}`)
    .join('; ');
}
