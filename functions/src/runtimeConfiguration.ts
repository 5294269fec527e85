// index.ts imports this module first: a function reads the global options when it is defined.
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { getAppStoreConfiguration, getPlayStoreConfiguration } from './billing/storeConfiguration';
import { assertValidConfiguration, getWebUrl } from './core/configuration';
import { getMediaSecret, getMediaUrl } from './media/mediaConfiguration';
import { getMailConfiguration } from './signIn/sendMail';
import { getOEmbedUrl } from './videoLinks/videoConfiguration';

const REQUIRED_VARIABLE_NAMES = [
  'WEB_URL',
  'MEDIA_URL',
  'MAIL_FROM',
  'YOUTUBE_OEMBED_URL',
  'VIMEO_OEMBED_URL',
];

const SECRET_NAMES = [
  'MEDIA_SECRET',
  'SMTP_URL',
  'APP_STORE_PRIVATE_KEY',
  'PLAY_SERVICE_ACCOUNT_KEY',
];

// `firebase deploy` stops and names a declared parameter that has no value.
REQUIRED_VARIABLE_NAMES.forEach((name) => defineString(name));

// The functions share one service account, so binding each secret to fewer would isolate nothing.
setGlobalOptions({ secrets: SECRET_NAMES.map((name) => defineSecret(name)) });

// Runs before an instance's first request, and not while the CLI loads the code to deploy it.
onInit(() =>
  assertValidConfiguration([
    getWebUrl,
    getMediaUrl,
    getMediaSecret,
    getMailConfiguration,
    () => getOEmbedUrl('youtube'),
    getAppStoreConfiguration,
    getPlayStoreConfiguration,
  ]),
);
