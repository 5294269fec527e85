import type { OperationHandlers } from '../core/implementOperation';
import { setSlideVideo } from './setSlideVideo';

export const operations: OperationHandlers = { presenter: [setSlideVideo] };
