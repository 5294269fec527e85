/** On stage, a request that has stalled must fail while the presenter is still waiting for it. */
export const LIVE_OPERATION_TIMEOUT_MS = 15_000;
