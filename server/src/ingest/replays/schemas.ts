import { z } from 'zod';

const DURATION_PATTERN = /^(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s)?$/;

function parseDurationSeconds(duration: string): number {
  const [, hours = 0, minutes = 0, seconds = 0] = DURATION_PATTERN.exec(duration) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

export const tokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export const userPageSchema = z.object({ data: z.array(z.object({ id: z.string() })) });

export const videoPageSchema = z.object({
  data: z.array(z.unknown()),
  pagination: z.object({ cursor: z.string().optional() }),
});

export const videoSchema = z
  .object({
    id: z.string().regex(/^\d{1,20}$/, 'expected 1 to 20 digits'),
    created_at: z.iso.datetime({ offset: true }),
    duration: z.string().regex(DURATION_PATTERN, 'expected a duration such as 3h8m33s'),
  })
  .transform(video => {
    const startTime = new Date(video.created_at);
    const endTime = new Date(startTime.getTime() + parseDurationSeconds(video.duration) * 1000);
    return { videoId: video.id, startTime, endTime };
  });

export type Broadcast = z.output<typeof videoSchema>;
