import { limits } from '../limits';

export const mediaKinds = ['photo', 'video'] as const;
export type MediaKind = (typeof mediaKinds)[number];

export const mediaStatuses = ['pending', 'visible', 'hidden'] as const;
export type MediaStatus = (typeof mediaStatuses)[number];

/** `removed`: was a member, and needs a host's approval to return. */
export const circleStatuses = ['requested', 'member', 'denied', 'removed'] as const;
export type CircleStatus = (typeof circleStatuses)[number];

export const circleCodeLength = 6;

/** How long the hosts can read the name of a guest who deleted their data. */
export const departureNameDays = 7;

export const inMegabytes = (bytes: number): number => bytes / 2 ** 20;

/** A camera that stops at the limit records a few frames past it. */
export const isVideoTooLong = (seconds: number): boolean => seconds > limits.videoSeconds + 0.5;
