import sharp from 'sharp';
import { createPhotoReader } from './read-photo';
import type { Job, WorkerMessage } from './worker-process';

sharp.concurrency(1);
sharp.cache(false);
const reader = createPhotoReader();

async function answer({ image, catalog }: Job): Promise<WorkerMessage> {
  try {
    const read = await reader;
    const before = process.cpuUsage();
    const reading = await read(image, catalog);
    const { user, system } = process.cpuUsage(before);
    const peakBytes = process.resourceUsage().maxRSS * 1024;
    return { reading, cpuMs: (user + system) / 1000, peakBytes };
  } catch (error) {
    return { error: String(error) };
  }
}

// The channel to the server is all that keeps this process alive, so it never outlives the server.
process.on('message', (job: Job) => void answer(job).then((message) => process.send?.(message)));
