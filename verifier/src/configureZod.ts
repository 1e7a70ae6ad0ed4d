import { z } from 'zod';

// The content security policy forbids `eval`, which zod otherwise tries as a schema is created.
z.config({ jitless: true });
