export const weddingDayErrors = {
  qr_unknown: [404, 'That QR is not a current check-in code of this wedding.'],
  check_in_closed: [422, 'Check-in runs from 3 hours before the start until the end.'],
  already_checked_in: [422, 'This guest has already checked in.'],
  guest_revoked: [422, "This guest's invite was revoked."],
  guest_not_invited: [422, 'This guest is not invited to this event.'],
  requests_closed: [422, 'Requests open during the celebration.'],
  too_many_open_requests: [422, 'This guest has reached the limit of open song requests.'],
  not_a_sangeet: [422, 'Only a Sangeet has a lineup.'],
  lineup_full: [422, 'This lineup has reached its limit of performances.'],
  lineup_outdated: [422, 'The order must name each performance of the lineup exactly once.'],
  already_a_host: [422, 'That number already hosts this wedding.'],
  owner_stays: [422, 'The owner cannot be removed.'],
} as const;
