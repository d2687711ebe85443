import { z } from 'zod';

/** One of the user's secrets sealed under another, with the id `<its key id>:<the other's>`. */
export const wrappedKeySchema = z.object({
  id: z.string().max(64),
  envelope: z.string().max(200),
});
export type WrappedKey = z.infer<typeof wrappedKeySchema>;
