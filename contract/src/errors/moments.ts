export const momentsErrors = {
  not_a_member: [403, 'Only members of this circle may do that.'],
  circle_code_unknown: [404, 'No circle of this wedding has that code.'],
  photo_too_large: [413, 'The photo is too large.'],
  video_too_large: [413, 'The video is too large.'],
  photo_unreadable: [422, 'The file is not a JPEG, PNG, WebP or GIF picture that can be read.'],
  video_unreadable: [422, 'The file is not an MP4, MOV or WebM video that can be read.'],
  too_many_pixels: [422, 'The photo has too many pixels.'],
  video_too_long: [422, 'The video is too long.'],
  media_allowance_used: [422, 'This guest has no room left for photos and videos.'],
  circle_request_wait: [422, 'A request that was denied can be made again after 24 hours.'],
  owns_weddings: [422, 'Delete the weddings that you own first.'],
} as const;
