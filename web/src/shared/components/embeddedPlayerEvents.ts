import * as z from 'zod';

// An iframe fires `load` even for an error page, so only the player's own messages show whether a
// video plays. These are the messages that YouTube's and Vimeo's JavaScript libraries exchange.
export const PLAYER_SUBSCRIPTION_MESSAGES = {
  youtube: [
    { event: 'listening', id: 1, channel: 'widget' },
    { event: 'command', func: 'addEventListener', args: ['onError'], id: 1, channel: 'widget' },
  ],
  vimeo: [{ method: 'ping' }, { method: 'addEventListener', value: 'error' }],
};

const playerMessageSchema = z.object({ event: z.string().optional() });

// Vimeo passes on the browser's refusal to autoplay. The player's own play button still works.
const autoplayRefusalSchema = z.object({ data: z.object({ name: z.literal('NotAllowedError') }) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Interprets the `data` of a message from a player's window; null if it is not a player message. */
export function parsePlayerStatus(data: unknown): 'ready' | 'failed' | null {
  const value = typeof data === 'string' ? parseJson(data) : data;
  const message = playerMessageSchema.safeParse(value);
  if (!message.success) return null;
  const isError = message.data.event === 'onError' || message.data.event === 'error';
  return isError && !autoplayRefusalSchema.safeParse(value).success ? 'failed' : 'ready';
}
