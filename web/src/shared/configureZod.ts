import * as z from 'zod';

// By default zod probes for `new Function`, which violates the content security policy.
z.config({ jitless: true });
