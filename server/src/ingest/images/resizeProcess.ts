// The child process of encode.ts. It resizes standard input to the size in its argument.
import { buffer } from 'node:stream/consumers';
import { resizeImage } from './decoding.js';

process.stdout.write(await resizeImage(await buffer(process.stdin), Number(process.argv[2])));
