// The entry of the chunk that `loadConnectedModules` downloads.
export { LiveSession } from './live/LiveSession';
export { connectParticipant } from './participant/connectParticipant';
export { submitFeedback, submitLead } from './participant/contactPresenter';
