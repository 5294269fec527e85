import { onAuthStateChanged, type Auth, type User } from 'firebase/auth';
import { useEffect, useState } from 'preact/hooks';

/** Undefined until Auth has restored its stored user. */
export function useAuthUser(auth: Auth): User | null | undefined {
  const [user, setUser] = useState<User | null>();
  useEffect(() => onAuthStateChanged(auth, setUser), [auth]);
  return user;
}
