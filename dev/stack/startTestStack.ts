import { buildPreview, buildWeb } from './builds';
import { convertSampleSlides } from './convertSampleSlides';
import type { LocalStack } from './localStack';
import { prepareStack, startBackend } from './startBackend';
import { servePreviewBuild } from './previewServers';
import type { Supervisor } from './Supervisor';

function throwError(error: unknown): never {
  throw error;
}

/** Starts an empty backend and serves new builds of the web pages and the preview. */
export async function startTestStack(
  stack: LocalStack,
  supervisor: Supervisor,
  onBuildError: (error: unknown) => void = throwError,
): Promise<void> {
  await prepareStack(stack);
  await Promise.all([
    startBackend(stack, supervisor),
    servePreviewBuild(stack),
    ...[buildWeb, buildPreview, convertSampleSlides].map((build) =>
      build(stack, supervisor.signal).catch(onBuildError),
    ),
  ]);
}
