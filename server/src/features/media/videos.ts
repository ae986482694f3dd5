import { open, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { limits } from '@wedding/contract/limits';
import { isVideoTooLong } from '@wedding/contract/rules/media';
import type { StreamTargetChunk } from 'mediabunny';
import { Refusal } from '../../lib/refusal';
import { isDiskFailure } from './receive';

/** mediabunny's own file target stays open when a copy never starts, and overlooks a short write. */
const writingTo = (file: FileHandle) =>
  new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      for (let done = 0; done < data.length;) {
        done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
      }
    },
  });

/**
 * Copies picture and sound, undecoded, into a new file, and gives its name.
 * Tags and all other tracks stay behind, and the location with them.
 */
export async function writeVideo(source: string, folder: string): Promise<string> {
  // Loaded on first use, which keeps the server's start quick.
  const bunny = await import('mediabunny');
  const input = new bunny.Input({
    source: new bunny.FilePathSource(source),
    formats: [bunny.MP4, bunny.QTFF, bunny.WEBM],
  });
  let copy: FileHandle | undefined;
  try {
    const seconds = (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp());
    if (isVideoTooLong(seconds)) throw new Refusal('video_too_long', { limit: limits.videoSeconds });

    const format =
      (await input.getFormat()) === bunny.WEBM ? new bunny.WebMOutputFormat() : new bunny.Mp4OutputFormat();
    const name = `video${format.fileExtension}`;
    copy = await open(join(folder, name), 'w');
    const output = new bunny.Output({
      format,
      target: new bunny.StreamTarget(writingTo(copy), { chunked: true, chunkSize: 2 ** 20 }),
    });
    const conversion = await bunny.Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      copy: { mode: 'forced', shiftTolerance: Infinity },
      showWarnings: false,
    });
    if (!(seconds > 0) || !conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
      throw new Refusal('video_unreadable');
    }
    await conversion.execute();
    return name;
  } catch (error) {
    throw error instanceof Refusal || isDiskFailure(error) ? error : new Refusal('video_unreadable');
  } finally {
    input.dispose();
    await copy?.close();
  }
}
