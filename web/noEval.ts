import * as z from 'zod';

// The page's security policy forbids the `eval` that zod would otherwise probe for.
z.config({ jitless: true });
