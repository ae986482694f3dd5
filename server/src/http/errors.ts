import type { FieldProblem } from '@wedding/contract/errors';
import { isInvisible } from '@wedding/contract/schemas/common';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../lib/refusal';

const MAX_FIELDS_REPORTED = 50;

function problemOf(issue: z.core.$ZodIssue, input: unknown): FieldProblem {
  const value = issue.path.reduce((parent, key) => (parent as Record<PropertyKey, unknown> | undefined)?.[key], input);
  if (value === undefined || value === null || (typeof value === 'string' && isInvisible(value)))
    return { code: 'required' };
  if (issue.code === 'too_small') return { code: 'too_small', limit: Number(issue.minimum) };
  if (issue.code !== 'too_big') return { code: 'invalid' };
  return { code: issue.origin === 'string' ? 'too_long' : 'too_big', limit: Number(issue.maximum) };
}

/** Also for input that doesn't arrive as JSON, such as the fields of an upload. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields: Record<string, FieldProblem> = {};
  for (const issue of parsed.error.issues.slice(0, MAX_FIELDS_REPORTED)) {
    fields[issue.path.join('.') || 'body'] ??= problemOf(issue, input);
  }
  throw new Refusal('invalid_input', { fields, message: `Not valid: ${Object.keys(fields).join(', ')}.` });
}

/** What a write refers to was deleted after the gate had read it. */
const referenceGone = /^(SQLITE_CONSTRAINT_FOREIGNKEY|23503)$/;
const outOfSpace = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
/** Socket errors, and PostgreSQL's classes for lost connections, shutdowns and deadlocks. */
const databaseAway = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|SQLITE_BUSY|08...|57P0.|53300|40P01)$/;
/** pg gives these no code. */
const connectionLost = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

function refusalFor({ statusCode = 500, code = '', message }: FastifyError): Refusal {
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 404 || referenceGone.test(code)) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('invalid_input', code.startsWith('FST_ERR_CTP') ? { message } : {});
  if (outOfSpace.test(code)) return new Refusal('storage_full');
  return new Refusal(databaseAway.test(code) || connectionLost.test(message) ? 'unavailable' : 'server_error');
}

export function sendError(error: FastifyError | Refusal, reply: FastifyReply): Refusal {
  const refusal = error instanceof Refusal ? error : refusalFor(error);
  void reply.code(refusal.status).type('application/json').header('cache-control', 'no-store').send(refusal.reply);
  return refusal;
}

export function installErrorReplies(app: FastifyInstance, { logError }: Context): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    try {
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      return { error: httpPart === 'params' ? new Refusal('not_found') : (error as Error) };
    }
  });
  app.setNotFoundHandler((_request, reply) => void sendError(new Refusal('not_found'), reply));
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const refusal = sendError(error, reply);
    // The route's pattern, since the address itself may hold a token.
    if (refusal !== error && refusal.status >= 500) logError(error, `${request.method} ${request.routeOptions.url}`);
  });
}
