import * as z from 'zod';
import { documentSchema } from '../../types/saved';

export const documentForm = documentSchema.extend({
  name: z.string().trim().min(1, 'Give it a name.'),
});
