import { config } from 'zod';

// zod would try `new Function`, which the page's content security policy reports and Hermes runs slowly.
config({ jitless: true });
