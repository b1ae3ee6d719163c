import { buffer } from 'node:stream/consumers';
import { shrink } from './shrink';

process.stdout.write(await shrink(await buffer(process.stdin), Number(process.argv[2])));
