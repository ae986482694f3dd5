export const inviteErrors = {
  code_replaced: [422, 'This guest has a new code, so the one that was shared no longer works.'],
  code_revoked: [422, 'The code of this guest is revoked.'],
} as const;
