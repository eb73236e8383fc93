import * as z from 'zod';
import { id, instant, rowFields } from '../core/fields';

export const subscriberSchema = z.object({ ...rowFields, itemId: id, userId: id, createdAt: instant });
