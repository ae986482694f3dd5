import { anyOf, plainWords } from '../text';

// Wedding websites export the answer, and anyone with an answer or awaiting one is invited.
const yes = anyOf(
  'y|yes|true|ok|invited?|allowed|haa?n?|हां|हा|जी|जी हां|आमंत्रित',
  '(?:not )?attending|accepted|confirmed|declined|regrets?|no response|no reply|awaiting(?: reply| response)?',
);
const no = anyOf('n|no|false|not invited|not allowed|nahi|nahin|नहीं|नही|ना');
const tick = /^[✓✔✅☑√]/u;
const cross = /^[✗✘❌✖☐]/u;

export function readYesNo(cell: string): boolean | undefined {
  if (tick.test(cell)) return true;
  if (cross.test(cell)) return false;
  const words = plainWords(cell);
  if (yes.test(words)) return true;
  return no.test(words) ? false : undefined;
}
