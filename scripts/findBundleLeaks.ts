import { PROJECT_ID } from '../dev/stack/addresses';
import { MEDIA_SECRET } from '../dev/stack/environment';

export interface BundledModule {
  /** Relative to the project's root, with forward slashes. */
  path: string;
  content: string;
}

const SHIPPED_PATH_PATTERN = /^(src\/|domain\/|[^/]+$)/;
const TEST_PATH_PATTERN = /\.test\.tsx?$/;

const FORBIDDEN_CONTENT = [
  { description: 'a loopback address', pattern: /\/\/(localhost|127\.0\.0\.1|10\.0\.2\.2)\b/ },
  { description: 'an emulator connection', pattern: /\bconnect\w+Emulator\b/ },
  { description: 'the demo project id', pattern: new RegExp(PROJECT_ID) },
  { description: 'the local media secret', pattern: new RegExp(MEDIA_SECRET) },
  { description: 'a private key', pattern: /-----BEGIN [A-Z ]*PRIVATE KEY-----/ },
];

function isLibrary(modulePath: string): boolean {
  return modulePath.split('/').includes('node_modules');
}

/** Describes each of the project's own modules that must not be in a release bundle. */
export function findBundleLeaks(modules: BundledModule[]): string[] {
  return modules
    .filter((module) => !isLibrary(module.path))
    .flatMap((module) => {
      if (!SHIPPED_PATH_PATTERN.test(module.path) || TEST_PATH_PATTERN.test(module.path)) {
        return [`${module.path} is not part of the phone app`];
      }
      return FORBIDDEN_CONTENT.filter(({ pattern }) => pattern.test(module.content)).map(
        ({ description }) => `${module.path} contains ${description}`,
      );
    });
}
