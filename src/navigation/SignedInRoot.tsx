import { AppStackNavigator } from './AppStackNavigator';

/** Mounted for as long as one account is signed in: its background workers and its screens. */
export function SignedInRoot() {
  return (
    <>
      <AppStackNavigator />
    </>
  );
}
