import { config } from 'zod';

// The content security policy forbids generated code. This must run before any schema is built.
config({ jitless: true });
