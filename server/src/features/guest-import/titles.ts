import type { FieldMeaning } from '@wedding/contract/schemas/import';
import { anyOf, plainWords } from './text';

const guest = '(?:(?:primary|main) )?(?:guests?|invitees?|person|contact|recipient|relative|mehmaa?n|अतिथि|मेहमान)';
const household = '(?:party|household|family|envelope|invitation|invite|parivaa?r|परिवार)';
const people = '(?:guests?|people|persons?|pax|members|family members|heads|seats|invitees|attendees|invited)';
const howMany = '(?:no|nos|num|number|count|total|max|maximum|expected|how many)';
const counted = (noun: string) => `(?:${howMany} )*(?:of )?${noun}(?: (?:count|nos?|allowed|invited|की संख्या|संख्या))?`;
const companion =
  '(?:plus ?(?:ones?|1s?)|partner|spouse|wife|husband|companions?|(?:additional|extra|other|accompanying) (?:guests?|persons?|people|members))';
const ownName = '(?: (?:first |full )?names?)?';
const mobile = '(?:mobile|mob|mo|cell|cell ?phone|whats ?app|मोबाइल|मोबाईल|व्हाट्सए?ऐ?प|व्हाट्सअप|वॉट्सऐप)';
const phone = `(?:${mobile}|phones?|ph|tele?|telephone|contact|फोन|दूरभाष|संपर्क|सम्पर्क)`;
const number = '(?:nos?|num|numbers?|details|नं|नंबर|नम्बर|संख्या)';

/** The first that fits a heading wins. */
const fieldTitles: [FieldMeaning, RegExp][] = [
  ['guestId', anyOf('guest id')],
  // The export's own, which no event's column may be mistaken for.
  ['ignore', anyOf('invite (?:status|code|link)', 'note')],
  ['firstName', anyOf(`(?:${guest} )?(?:first|given|f) ?names?`, 'first', 'forename', '(?:पहला|प्रथम) नाम')],
  ['middleName', anyOf(`(?:${guest} )?(?:middle|additional) ?name`, 'मध्य नाम')],
  ['lastName', anyOf(`(?:${guest} )?(?:last|sur|l|family) ?name`, 'last', 'उपनाम', 'सरनेम', 'कुलनाम', 'अंतिम नाम')],
  ['countryCode', anyOf('(?:phone )?(?:country|isd|dial|dialling|dialing|calling) code', 'isd')],
  [
    'phone',
    anyOf(
      `(?:(?:guest|primary|home|work|business|office|other|alt|alternate|secondary) )?(?:${phone} (?:or )?)*${phone}(?: ?${number})?(?: ?\\d)?(?: value)?`,
      'number|landline|नंबर|नम्बर',
    ),
  ],
  [
    'name',
    anyOf(
      `(?:${guest} )?(?:का |के )?(?:full ?|display |पूरा )?(?:names?|naam|नाम)`,
      `names? of (?:the )?${guest}`,
      `${guest}(?: ?name| 1${ownName})?`,
      'head of (?:the )?(?:family|household)|family head',
    ),
  ],
  [
    'party',
    anyOf(
      `${household}(?: (?:name|id|no|number|का नाम))?`,
      'name on (?:the )?(?:envelope|invitation|invite|card)',
      'group id',
    ),
  ],
  [
    'side',
    anyOf(
      '(?:(?:guest|family|which|whose|wedding|bride (?:or )?groom|groom (?:or )?bride) )?side(?: of (?:the )?family)?',
      'bride (?:or )?groom|groom (?:or )?bride|invited by|guest of|team|paksh|taraf',
      '(?:वर वधू |वधू वर )?पक्ष|(?:किसकी )?तरफ|साइड',
    ),
  ],
  ['adults', anyOf(counted('(?:adults?|वयस्क|वयस्कों|बडे)'))],
  ['children', anyOf(counted('(?:child|children|kids?|infants?|बच्चे|बच्चों)'), `(?:child|kid) \\d+${ownName}`)],
  [
    'plusOnes',
    anyOf(
      counted(companion),
      `(?:name of )?${companion}(?: \\d+)?${ownName}`,
      `guest [2-9]${ownName}`,
      'साथी|अतिरिक्त मेहमान',
    ),
  ],
  [
    'size',
    anyOf(
      counted(people),
      '(?:max )?(?:(?:party|family|group|household) )?(?:size|count)(?: max)?',
      `(?:${howMany} )?head ?count|total|qty|quantity|strength|how many|total definitely invited`,
      `${howMany} (?:of ${people} )?in (?:party|family|group)`,
      '(?:कुल )?(?:(?:मेहमानों|अतिथियों|लोगों|सदस्यों|व्यक्तियों) की |सदस्य |अतिथि )?संख्या',
      '(?:कुल |कितने )?(?:लोग|सदस्य|व्यक्ति)|कुल(?: मेहमान| अतिथि)?',
    ),
  ],
  [
    'events',
    anyOf(
      '(?:invited (?:to |for )?)?(?:events?|functions?|ceremonies)(?: invited(?: to| for)?)?',
      'invited (?:to|for)',
      'कार्यक्रम|समारोह',
    ),
  ],
];

const longestTitle = 150;

function fieldOfWords(title: string): FieldMeaning | undefined {
  const spaced = title
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/#/g, ' no ')
    .replace(/\+ ?(?=1|one)/i, ' plus ')
    .replace('(s)', '');
  const words = plainWords(spaced);
  return fieldTitles.find(([, pattern]) => pattern.test(words))?.[0];
}

/** The field that a heading names. It may carry a hint in brackets, or say the same in two languages. */
export function fieldOfTitle(title: string): FieldMeaning | undefined {
  if (!title || title.length > longestTitle) return undefined;
  const whole = fieldOfWords(title);
  if (whole || !/[(/]/.test(title)) return whole;
  return fieldOfWords(title.split(/[(/]/)[0] ?? '');
}

const mobileWord = new RegExp(`(?:^| )${mobile}(?: |$)`, 'u');

export const saysMobile = (label: string): boolean => mobileWord.test(plainWords(label));
