/** Each function's Hindi name, then the ways in which it is usually written in English. */
const spellings: [hindi: string, ...english: string[]][] = [
  ['रोका', 'roka'],
  ['सगाई', 'sagai', 'engagement', 'ring ceremony'],
  ['तिलक', 'tilak'],
  ['गणेश पूजा', 'ganesh puja', 'ganesh pooja'],
  ['पूजा', 'puja', 'pooja'],
  ['माता की चौकी', 'mata ki chowki'],
  ['मायरा', 'mayra', 'maayra'],
  ['भात', 'bhaat'],
  ['मेहंदी', 'mehendi', 'mehndi', 'mehandi'],
  ['हल्दी', 'haldi'],
  ['संगीत', 'sangeet'],
  ['गरबा', 'garba'],
  ['कॉकटेल', 'cocktail', 'cocktails'],
  ['चूड़ा', 'chooda', 'choora'],
  ['सेहराबंदी', 'sehrabandi', 'sehra bandi'],
  ['बारात', 'baraat', 'barat'],
  ['मिलनी', 'milni'],
  ['वरमाला', 'varmala'],
  ['जयमाला', 'jaimala'],
  ['विवाह', 'ceremony', 'wedding', 'vivah'],
  ['फेरे', 'pheras', 'phere'],
  ['आनंद कारज', 'anand karaj'],
  ['निकाह', 'nikah', 'nikaah'],
  ['विदाई', 'vidaai', 'vidai', 'bidaai'],
  ['गृह प्रवेश', 'griha pravesh', 'grih pravesh'],
  ['रिसेप्शन', 'reception'],
  ['वलीमा', 'walima', 'valima'],
];

/** Empty for a name that isn't a well-known function. */
export const usualHindiName = (name: string): string =>
  spellings.find(([, ...english]) => english.includes(name.trim().toLowerCase()))?.[0] ?? '';
