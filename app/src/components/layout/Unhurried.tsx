import { useDeferredValue, type ReactNode } from 'react';

/** Draws its children after the rest of the screen, and gives way to any tap meanwhile. */
export const Unhurried = ({ children }: { children: ReactNode }) => useDeferredValue(children, null);
