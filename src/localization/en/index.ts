import account from './account.json';
import common from './common.json';
import errors from './errors.json';
import prepare from './prepare.json';
import recording from './recording.json';
import remote from './remote.json';
import signIn from './signIn.json';
import summary from './summary.json';

export const en = { account, common, errors, prepare, recording, remote, signIn, summary };
