/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.cuelight.presenter';
