// Loaded ahead of the release, in each thread. A file says how far ahead the machine's clock is.
import { readFileSync } from 'node:fs';
import process from 'node:process';

const trueNow = Date.now;
Date.now = () => trueNow() + Number(readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8'));
