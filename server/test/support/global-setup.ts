import { bundleServer } from '../../../scripts/bundle-server';

/** Tests that start real processes run the present source, bundled as it ships. */
export async function setup(): Promise<void> {
  await bundleServer('test');
}
