import * as z from 'zod';

// Zod otherwise probes for eval, which the Content-Security-Policy reports as a violation.
z.config({jitless: true});
