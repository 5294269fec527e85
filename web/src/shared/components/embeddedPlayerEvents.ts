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

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Interprets the `data` of a message from a player's window; null if it is not a player message. */
export function parsePlayerStatus(data: unknown): 'ready' | 'failed' | null {
  const message = playerMessageSchema.safeParse(typeof data === 'string' ? parseJson(data) : data);
  if (!message.success) return null;
  return message.data.event === 'onError' || message.data.event === 'error' ? 'failed' : 'ready';
}
