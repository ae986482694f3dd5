const numberWords = [
  'zero one two three four five six seven eight nine ten',
  'शून्य एक दो तीन चार पांच छह सात आठ नौ दस',
  '० १ २ ३ ४ ५ ६ ७ ८ ९ १०',
].flatMap((words) => words.split(' ').map((word, count) => [word, count] as const));
const counts = new Map([...numberWords, ['पाँच', 5], ['single', 1], ['self', 1], ['couple', 2]]);
const unit =
  /(?<=[\d०-९]) ?(?:adults?|kids?|child(?:ren)?|people|persons?|guests?|members?|pax|nos?\.?|लोग|बच्चे|सदस्य|[ac])(?![a-z])/g;
const unitBeforeCount = new RegExp(`${unit.source},? ?(?:and|&|\\+)? ?(?=\\d)`, 'g');

/** "3", "3.0", "2+1", "two", "2 adults, 1 child". A range or anything else is no count. */
export function readCount(cell: string): number | undefined {
  const terms = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[.,]0+$/, '')
    .replace(unitBeforeCount, '+')
    .replace(unit, '')
    .split('+')
    .map((term) => term.trim())
    .map((term) => (/^\d{1,4}$/.test(term) ? Number(term) : counts.get(term)));
  return terms.every((term) => term !== undefined) ? terms.reduce((sum, term) => sum + term) : undefined;
}
