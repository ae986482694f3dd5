// Joiners (U+200C, U+200D) stay: Hindi spellings and emoji need them.
const invisibleMarks = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const formulaStart = /^['\s\p{Cc}\p{Cf}]*[=+\-@]/u;

/** One line of visible text. */
export const tidyText = (text: string): string =>
  text
    .replace(invisibleMarks, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** Keeps a spreadsheet from running the text as a formula. `readCell` undoes it. */
export const shieldFormula = (text: string): string => (formulaStart.test(text) ? `'${text}` : text);

/** The text of a cell, without the `'` or `="…"` that made a spreadsheet treat it as text. */
export function readCell(raw: string): string {
  if (!raw) return '';
  const text = tidyText(raw);
  if (text.startsWith("'") && formulaStart.test(text)) return text.slice(1);
  return /^="([^"]*)"$/.exec(text)?.[1]?.trim() ?? text;
}

/** Lower-case words without punctuation, accents or the Hindi marks that spellings differ in. */
export const plainWords = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’]s\b|[\u0300-\u036f\u093c\u200c\u200d]/g, '')
    .replace(/\u0901/g, '\u0902')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();

/** A pattern for the whole of some `plainWords`, from alternatives that are themselves patterns. */
export const anyOf = (...alternatives: string[]): RegExp => new RegExp(`^(?:${alternatives.join('|')})$`, 'u');

const placeholder = /^(?:[-–—_.?]*|n\.?\/?a\.?|nil|none|null|tb[acd]|unknown|not available)$/i;

/** Empty, or one of the ways in which people write "nothing here". */
export const isBlank = (cell: string): boolean => placeholder.test(cell);

/** Equal for two spellings of a name that differ only in case, spacing or the kind of apostrophe. */
export const nameKey = (name: string): string => tidyText(name).toLowerCase().replace(/[’‘`]/g, "'");

/** A column holds the same few words thousands of times. */
export function remembering<Value>(read: (cell: string) => Value): (cell: string) => Value {
  const known = new Map<string, Value>();
  return (cell) => {
    if (!known.has(cell)) known.set(cell, read(cell));
    return known.get(cell) as Value;
  };
}
