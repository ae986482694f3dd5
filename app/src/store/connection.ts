import { create } from 'zustand';

/** `offline`: the latest request did not reach our server. */
export const useConnection = create(() => ({ offline: false }));
