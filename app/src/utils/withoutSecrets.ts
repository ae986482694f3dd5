const secrets = [
  // Session and QR tokens.
  /[\w-]{22,}/g,
  // Phone numbers and one-time codes.
  /\+?\d[\d ()-]{4,}\d/g,
  // Invite codes: in capitals, or in any case if a digit tells them from a word.
  /\b[A-Z2-9]{4}[ -]?[A-Z2-9]{4}\b/g,
  /\b(?=[a-z]{0,7}\d)[a-z2-9]{8}\b/gi,
];

/** A copy of an error that holds only its name, its frames, and its message with any token, code or phone hidden. */
export function withoutSecrets(thrown: unknown): Error {
  const { name, message, stack } = thrown instanceof Error ? thrown : new Error(String(thrown));
  const safe = secrets.reduce((text, secret) => text.replace(secret, '[hidden]'), message);
  return Object.assign(new Error(safe), { name, stack: stack?.replace(message, () => safe) });
}
