import { z } from 'zod';
import { sides } from '../choices';
import { rowProblemMessages, type RowProblemCode } from '../errors/import';
import { limits } from '../limits';
import { id, phoneInput, requiredText } from './common';

const fieldMeaning = z.enum([
  'ignore',
  'name',
  'firstName',
  'middleName',
  'lastName',
  'party',
  'phone',
  'countryCode',
  'side',
  'size',
  'adults',
  'children',
  'plusOnes',
  'events',
  'guestId',
]);
export type FieldMeaning = z.infer<typeof fieldMeaning>;

/** `event:ID` is a column that says who is invited to that event. */
const columnMeaning = z.union([fieldMeaning, z.templateLiteral(['event:', z.string().max(36)])]);
export type ColumnMeaning = z.infer<typeof columnMeaning>;

/** The host's own reading of one sheet. Whatever is left out is recognised as usual. */
const sheetChoice = z.object({
  sheet: z.int().min(0),
  used: z.boolean().optional(),
  /** 0: the sheet has no headings. */
  headerLine: z.int().min(0).optional(),
  /** By column, from the left. */
  meanings: z.array(columnMeaning).optional(),
});
export type SheetChoice = z.infer<typeof sheetChoice>;

/** Replaces what was read for the invite that starts on this row. */
const rowMend = z.object({
  sheet: z.int().min(0).optional(),
  line: z.int().min(1),
  leaveOut: z.boolean().optional(),
  name: requiredText(limits.name).optional(),
  phone: phoneInput.optional(),
  side: z.enum(sides).optional(),
  partySizeMax: z.int().min(1).max(limits.partySize).optional(),
  eventIds: z.array(id).max(limits.eventsPerWedding).optional(),
});
export type RowMend = z.infer<typeof rowMend>;

/** Sent as JSON in the multipart field `options`. */
export const importOptions = z.object({
  /** Of numbers without a country code: IN by default. */
  country: z.string().length(2).toUpperCase().optional(),
  /** Of new guests whose row names none: `both` by default. */
  defaultSide: z.enum(sides).optional(),
  sheets: z.array(sheetChoice).optional(),
  mends: z.array(rowMend).optional(),
});
export type ImportOptions = z.infer<typeof importOptions>;

export const importQuery = z.object({ dryRun: z.stringbool().optional() });
export const exportQuery = z.object({ codes: z.stringbool().optional() });

const rowProblem = z.object({
  code: z.enum(Object.keys(rowProblemMessages) as RowProblemCode[]),
  message: z.string(),
  value: z.string().optional(),
});
export type RowProblem = z.infer<typeof rowProblem>;

const inviteFields = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  side: z.enum(sides),
  partySizeMax: z.int(),
  eventIds: z.array(z.string()),
});
export type InviteFields = z.infer<typeof inviteFields>;

const importRow = inviteFields.extend({
  sheet: z.int(),
  /** The row number that a spreadsheet shows. For a party on several rows, the first. */
  line: z.int(),
  action: z.enum(['add', 'update', 'unchanged', 'skip']),
  problems: z.array(rowProblem),
  /** In a preview: the phone spaced for reading. */
  phoneDisplay: z.string().optional(),
  /** With `update` and `unchanged`: the stored guest whom the row describes. */
  guestId: z.string().optional(),
  /** With `update`: the stored value of each field that changes. */
  before: inviteFields.partial().optional(),
});
export type ImportRow = z.infer<typeof importRow>;

const importSheet = z.object({
  sheet: z.int(),
  /** Empty for a text file. */
  name: z.string(),
  used: z.boolean(),
  firstLine: z.int(),
  headerLine: z.int(),
  columns: z.array(z.object({ title: z.string(), meaning: columnMeaning, samples: z.array(z.string()) })),
});
export type ImportSheet = z.infer<typeof importSheet>;

export const importResult = z.object({
  rows: z.array(importRow),
  /** Also sent with `import_columns_needed`, where the meanings are suggestions. */
  sheets: z.array(importSheet),
  country: z.string(),
  defaultSide: z.enum(sides),
});
export type ImportResult = z.infer<typeof importResult>;
