import type { User } from '@cuelight/domain/users';
import { createContext, useMemo, type ReactNode } from 'react';

import type { CurrentUser } from '../store/authenticationSlice';
import { useRequiredContext } from './useRequiredContext';

interface Account {
  currentUser: CurrentUser;
  profile: User;
}

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({
  currentUser,
  profile,
  children,
}: Account & { children: ReactNode }) {
  const account = useMemo(() => ({ currentUser, profile }), [currentUser, profile]);
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}
