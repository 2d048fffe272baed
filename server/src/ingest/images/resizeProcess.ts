// The child process of encode.ts. It resizes standard input; its arguments are the output size and the memory limit.
import { writeSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { resizeImage } from './decoding.js';

const MEMORY_CHECK_INTERVAL_MS = 2;

const maxSize = Number(process.argv[2]);
const memoryLimitMb = Number(process.argv[3]);
const maxRss = process.memoryUsage.rss() + memoryLimitMb * 2 ** 20;

function enforceMemoryLimit(): void {
  if (process.memoryUsage.rss() <= maxRss) return;
  writeSync(process.stderr.fd, `Decoding exceeds the memory limit of ${memoryLimitMb} MB`);
  // process.exit would wait for the decoder's thread.
  process.kill(process.pid, 'SIGKILL');
}

// An SVG image that is loaded from a buffer has no base URL, so librsvg resolves only `data:` references.
sharp.unblock({ operation: ['VipsForeignLoadSvgBuffer', 'VipsForeignLoadTiffBuffer'] });
setInterval(enforceMemoryLimit, MEMORY_CHECK_INTERVAL_MS).unref();
process.stdout.write(await resizeImage(await buffer(process.stdin), maxSize));
