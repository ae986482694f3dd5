import type { EventType } from '@wedding/contract/choices';
import { anyOf, plainWords, tidyText } from './text';
import { fieldOfTitle } from './titles';

export interface ListEvent {
  id: string;
  name: string;
  nameHindi: string;
  type: EventType;
  audience: 'everyone' | 'selected';
}

const spellings: [EventType, RegExp][] = [
  ['mehendi', anyOf('meh[ae]?ndh?i|henna|मेहंदी|मेंहदी|मेहन्दी|मेहेंदी')],
  ['haldi', anyOf('haldi|pithi|हल्दी')],
  ['sangeet', anyOf('sangeeth?|sangit|संगीत')],
  ['ceremony', anyOf('wedding|marriage|shaa?di|vivaa?h|ph?eras?|phere|ceremony|शादी|विवाह|फेरे')],
  ['reception', anyOf('reception|रिसेप्शन|प्रीतिभोज')],
];
const fillers = anyOf(
  'invited?|invitation|to|for|the|y|n|yes|no|ceremony|function|night|day|rsvp|pax|guests|count|में|आमंत्रित',
);

const withoutFillers = (words: string) =>
  words
    .split(' ')
    .filter((word) => !fillers.test(word))
    .join(' ') || words;

const typeSpelled = (words: string) => spellings.find(([, pattern]) => pattern.test(words))?.[0];

/** Finds the one event that some text names: by its name in either language, else by the ceremony's usual spellings. */
export function eventFinder(events: ListEvent[]): (text: string) => ListEvent | undefined {
  const known = events.map((event) => {
    const names = [event.name, event.nameHindi].map(plainWords).filter(Boolean);
    return { event, names, cores: names.map(withoutFillers) };
  });

  const findWhole = (text: string) => {
    const words = plainWords(text);
    const core = withoutFillers(words);
    const type = typeSpelled(core);
    const found = [
      known.filter(({ names }) => names.includes(words)),
      known.filter(({ cores }) => cores.includes(core)),
      known.filter(({ cores }) => type && cores.some((name) => typeSpelled(name) === type)),
      known.filter(({ event }) => event.type === type),
    ].find((matches) => matches.length > 0);
    return found?.length === 1 ? found[0]?.event : undefined;
  };
  // A date or a hint often follows the name: "Sangeet (13 Feb)", "Sangeet - 13/2".
  return (text) => findWhole(text) ?? findWhole(text.replace(/\(.*|\s[-–]? ?\d.*/, ''));
}

/** The heading of each event's column in the export and the template: its name, numbered where that is ambiguous. */
export function titledEvents<Event extends ListEvent>(events: Event[]): { event: Event; title: string }[] {
  return events.map((event, index) => {
    const name = tidyText(event.name);
    const ambiguous =
      !name || fieldOfTitle(name) || events.some((other) => other !== event && tidyText(other.name) === name);
    return { event, title: ambiguous ? `Event ${index + 1}: ${name}`.trim() : name };
  });
}
