import * as z from 'zod';

const launchOptionsSchema = z.object({
  /** Signs in before the app renders. */
  account: z.object({ email: z.string(), password: z.string() }).optional(),
  /** A screen of the app stack to start on, above the tabs. */
  route: z
    .object({ name: z.string(), params: z.record(z.string(), z.unknown()).optional() })
    .optional(),
  /** Overrides these fields of `FakeBilling`. */
  billing: z
    .object({
      outcome: z.enum(['purchased', 'pending', 'cancelled', 'failed']),
      isStoreReachable: z.boolean(),
      isStoreStalled: z.boolean(),
    })
    .partial()
    .optional(),
});

/** How a test starts the app, to skip the screens that it is not about. */
export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

export function getPreviewLaunchUrl(previewUrl: string, options: LaunchOptions): string {
  // Parsing drops whatever else the account object holds.
  const launch = JSON.stringify(launchOptionsSchema.parse(options));
  return `${previewUrl}/?${new URLSearchParams({ launch })}`;
}

export function parsePreviewLaunchUrl(url: string): LaunchOptions {
  return launchOptionsSchema.parse(JSON.parse(new URL(url).searchParams.get('launch') ?? '{}'));
}

export function getInitialNavigationState({ route }: LaunchOptions) {
  return route && { routes: [{ name: 'MainTabs' }, route] };
}
