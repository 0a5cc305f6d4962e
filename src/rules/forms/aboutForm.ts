import * as z from 'zod';

export const aboutForm = z
  .object({
    nationality: z.string().nullable(),
    residence: z.string().nullable(),
    usTuition: z.enum(['in', 'out']),
    usState: z.string().nullable(),
  })
  .refine(
    ({ nationality, usTuition, usState }) => nationality !== 'US' || usTuition === 'out' || usState,
    {
      path: ['usState'],
      error: 'Choose the state where you pay In-State tuition.',
    },
  );
