// These functions need LibreOffice and ffmpeg, which the stock runtime lacks. `firebase deploy`
// leaves this entry out; it is deployed as a container.
export { convertDeck } from './decks/convertDeck';
export { renderRecording } from './recordings/renderRecording';
