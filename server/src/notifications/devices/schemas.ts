import { z } from 'zod';

export const deviceSchema = z.object({
  // Wide enough for an APNs or FCM token.
  channelId: z.string().regex(/^[!-~]{1,512}$/, 'expected 1 to 512 printable ASCII characters'),
  platform: z.enum(['ios', 'android']),
});

export type Device = z.infer<typeof deviceSchema>;
