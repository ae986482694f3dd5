export const sides = ['bride', 'groom', 'both'] as const;
export type Side = (typeof sides)[number];

export const eventTypes = ['mehendi', 'haldi', 'sangeet', 'ceremony', 'reception', 'other'] as const;
export type EventType = (typeof eventTypes)[number];

export const audiences = ['everyone', 'selected'] as const;
export type Audience = (typeof audiences)[number];

export const rsvpStatuses = ['attending', 'maybe', 'declined'] as const;
export type RsvpStatus = (typeof rsvpStatuses)[number];

export const inviteStatuses = ['not_sent', 'sent', 'opened', 'replied'] as const;
export type InviteStatus = (typeof inviteStatuses)[number];

export const languages = ['en', 'hi'] as const;
export type Language = (typeof languages)[number];

export const cardDesigns = ['sindoor', 'ivory', 'peacock'] as const;
export type CardDesign = (typeof cardDesigns)[number];

export const hostRoles = ['owner', 'cohost'] as const;
export type HostRole = (typeof hostRoles)[number];

export const defaultTimeZone = 'Asia/Kolkata';

/** The app translates a choice for as long as it keeps its id and name from this list. */
export const defaultMealChoices = [
  { id: 'vegetarian', name: 'Vegetarian' },
  { id: 'jain', name: 'Jain' },
  { id: 'non_vegetarian', name: 'Non-vegetarian' },
] as const;
