import { errorCatalogue, type ErrorCode } from '@wedding/contract/errors';
import { limits } from '@wedding/contract/limits';
import { inMegabytes, isVideoTooLong } from '@wedding/contract/rules/media';
import { Refusal } from '../api/failure';

/** What the server would answer, known before anything is sent. */
export function refusalOf(code: ErrorCode, limit?: number): Refusal {
  const [status, message] = errorCatalogue[code];
  return new Refusal(status, { code, message, limit });
}

export function checkVideoLength(seconds: number): void {
  if (isVideoTooLong(seconds)) throw refusalOf('video_too_long', limits.videoSeconds);
}

export function checkVideoSize(bytes: number): void {
  if (bytes > limits.videoBytes) throw refusalOf('video_too_large', inMegabytes(limits.videoBytes));
}

export const jpegQuality = 0.82;

/** The same shape within the longest edge allowed, never enlarged. */
export function fittedSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, limits.photoEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
