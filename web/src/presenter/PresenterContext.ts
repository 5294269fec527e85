import type { User } from '@cuelight/domain/users';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { FirebaseServices } from '../../../src/services/firebaseServices';
import type { DeckUploads } from './library/DeckUploads';

export interface Presenter extends FirebaseServices {
  profile: User;
  uploads: DeckUploads;
}

export const PresenterContext = createContext<Presenter | null>(null);

export function usePresenter(): Presenter {
  const presenter = useContext(PresenterContext);
  if (!presenter) throw new Error('usePresenter was called outside PresenterContext');
  return presenter;
}
