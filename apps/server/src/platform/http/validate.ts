import * as v from 'valibot';
import { invalidRequest } from './errors';

// Valibot's own wording quotes the input, which may be long or personal.
const wording = (issue: v.BaseIssue<unknown>) => (issue.expected ? `must be ${issue.expected}` : 'is not valid');

/** The checked value, or a 400 that names the field at fault. */
export function validate(schema: v.GenericSchema | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = v.safeParse(schema, input, { abortEarly: true, message: wording });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw invalidRequest(
    `${v.getDotPath(issue) ?? 'The body'} ${issue.input === undefined ? 'is missing' : issue.message}.`,
  );
}
