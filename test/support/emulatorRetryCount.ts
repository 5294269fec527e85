/**
 * How often a screen or browser test is repeated after a failure. The Firestore emulator can
 * drop a write that commits while a listener for it is being added, and then never delivers it.
 */
export const EMULATOR_RETRY_COUNT = 2;
