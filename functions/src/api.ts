import { identifyAudienceCaller, identifyPresenter, identifyPublicCaller } from './core/callers';
import { createApi } from './core/createApi';
import { operations as accountOperations } from './accounts/operations';
import { operations as billingOperations } from './billing/operations';
import { operations as deckOperations } from './decks/operations';
import { operations as leadOperations } from './leads/operations';
import { operations as mediaOperations } from './media/operations';
import { operations as pollOperations } from './polls/operations';
import { operations as projectorOperations } from './projector/operations';
import { operations as questionOperations } from './questions/operations';
import { operations as recordingOperations } from './recordings/operations';
import { operations as sessionOperations } from './sessions/operations';
import { operations as signInOperations } from './signIn/operations';
import { operations as summaryOperations } from './summary/operations';
import { operations as videoLinkOperations } from './videoLinks/operations';

const features = [
  accountOperations,
  billingOperations,
  deckOperations,
  leadOperations,
  mediaOperations,
  pollOperations,
  projectorOperations,
  questionOperations,
  recordingOperations,
  sessionOperations,
  signInOperations,
  summaryOperations,
  videoLinkOperations,
];

export const presenterApi = createApi(
  'presenter',
  identifyPresenter,
  features.flatMap((feature) => feature.presenter ?? []),
  { memory: '512MiB', timeoutSeconds: 300 },
);

// A room joins within seconds, so one instance is always warm.
export const audienceApi = createApi(
  'audience',
  identifyAudienceCaller,
  features.flatMap((feature) => feature.audience ?? []),
  { memory: '512MiB', minInstances: 1 },
);

// A room past the sign-up quota, together with the hashing of sign-in codes, can exceed 256 MiB.
export const publicApi = createApi(
  'public',
  identifyPublicCaller,
  features.flatMap((feature) => feature.public ?? []),
  { memory: '512MiB' },
);
