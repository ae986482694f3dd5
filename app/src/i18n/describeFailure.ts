import i18next from 'i18next';
import type { FieldProblem } from '@wedding/contract/errors';
import { isOffline, isRefusal } from '../api/failure';

/** What went wrong, in the user's language. A refusal's details fill the placeholders of `errors.<code>`. */
export function describeFailure(error: unknown): string {
  if (isOffline(error)) return i18next.t('common.needsConnection');
  if (!isRefusal(error)) return i18next.t('common.unexpected');
  const { code, message, ...details } = error.reply;
  return i18next.t(`errors.${code}`, { replace: details, defaultValue: message });
}

const describeProblem = ({ code, limit }: FieldProblem) => i18next.t(`forms.${code}`, { limit });

/** The fields that a refusal marks, each with its message. */
export function describeFields(error: unknown): [path: string, message: string][] {
  if (!isRefusal(error)) return [];
  const { field, fields = {} } = error.reply;
  if (field) return [[field, describeFailure(error)]];
  return Object.entries(fields).map(([path, problem]) => [path, describeProblem(problem)]);
}
