export const AboveModals = null;
