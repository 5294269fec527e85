import './runtimeConfiguration';

export * from './api';
export * from './accounts/triggers';
export * from './billing/triggers';
export * from './decks/triggers';
export * from './engagement/triggers';
export * from './pages/triggers';
export * from './polls/triggers';
export * from './questions/triggers';
export * from './recordings/triggers';
export * from './sessions/triggers';
