// The entry of functions/Dockerfile. Bad configuration stops the container before it listens.
import { assertValidConfiguration } from './core/configuration';
import { getMediaSecret, getMediaUrl } from './media/mediaConfiguration';

export * from './mediaFunctions';

assertValidConfiguration([getMediaUrl, getMediaSecret]);
