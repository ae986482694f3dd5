import { isCancel } from 'axios';
import { http } from './client';
import { Unreachable } from './failure';

const stalledAfterMs = 90_000;

interface Options {
  headers: Record<string, string>;
  /** Aborting it counts as a lost connection. */
  controller?: AbortController;
  onProgress?: (fraction: number) => void;
}

/** Posts files for as long as it takes, and gives up only when nothing moves. */
export async function sendForm<Reply>(url: string, form: FormData, options: Options): Promise<Reply> {
  const { headers, controller = new AbortController(), onProgress } = options;
  const watch = () => setTimeout(() => controller.abort(), stalledAfterMs);
  let stall = watch();
  try {
    const { data } = await http.post<Reply>(url, form, {
      headers,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stall);
        stall = watch();
        onProgress?.(progress);
      },
    });
    return data;
  } catch (error) {
    throw isCancel(error) ? new Unreachable() : error;
  } finally {
    clearTimeout(stall);
  }
}
