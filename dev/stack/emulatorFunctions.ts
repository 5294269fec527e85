// In production these two entries are deployed separately. The emulator runs both.
export * from '../../functions/src/index';
export * from '../../functions/src/mediaFunctions';
