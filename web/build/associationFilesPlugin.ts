import { APPLICATION_ID } from '../../domain/application';
import type { Plugin } from 'vite';

const APPLE_TEAM_ID_PATTERN = /^[A-Z0-9]{10}$/;
const FINGERPRINT_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

type Variables = Record<string, string | undefined>;

function createAppleAssociation(teamId: string) {
  if (!APPLE_TEAM_ID_PATTERN.test(teamId)) {
    throw new Error('CUELIGHT_APPLE_TEAM_ID must be 10 capital letters and digits');
  }
  // Only the sign-in link opens the app. Audience links stay in the browser.
  const appIDs = [`${teamId}.${APPLICATION_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/sign-in' }] }] } };
}

function createAndroidAssociation(fingerprintList: string) {
  const fingerprints = fingerprintList.split(',').map((text) => text.trim().toUpperCase());
  if (!fingerprints.every((fingerprint) => FINGERPRINT_PATTERN.test(fingerprint))) {
    throw new Error('CUELIGHT_ANDROID_FINGERPRINTS must list SHA-256 values such as AB:12:…');
  }
  const target = {
    namespace: 'android_app',
    package_name: APPLICATION_ID,
    sha256_cert_fingerprints: fingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

const ASSOCIATION_FILES = [
  {
    variableName: 'CUELIGHT_APPLE_TEAM_ID',
    fileName: '.well-known/apple-app-site-association',
    createContent: createAppleAssociation,
  },
  {
    variableName: 'CUELIGHT_ANDROID_FINGERPRINTS',
    fileName: '.well-known/assetlinks.json',
    createContent: createAndroidAssociation,
  },
];

/** Emits the files that let a sign-in link open the app, for each platform that is configured. */
export function associationFilesPlugin(variables: Variables): Plugin {
  return {
    name: 'cuelight:association-files',
    generateBundle() {
      for (const { variableName, fileName, createContent } of ASSOCIATION_FILES) {
        const value = variables[variableName];
        if (value) {
          this.emitFile({ type: 'asset', fileName, source: JSON.stringify(createContent(value)) });
        } else {
          this.warn(`${variableName} is not set, so ${fileName} is left out`);
        }
      }
    },
  };
}
