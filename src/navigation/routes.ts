import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PaywallReason = 'deckLimit' | 'fileSize' | 'audienceLimit' | 'recording' | 'csvExport';

export type MainTabParamList = {
  Library: undefined;
  Sessions: undefined;
  Leads: undefined;
  Settings: undefined;
};

export type AppStackParamList = {
  MainTabs: NavigatorScreenParams<MainTabParamList> | undefined;

  Import: { replacedDeckId: string } | undefined;
  DeckDetail: { deckId: string };
  DeckPolls: { deckId: string };
  SlideEditor: { deckId: string; slideIndex: number };
  PollEditor: {
    pollSetId: string;
    /** Absent for a new poll. */
    pollId?: string;
    afterSlideIndex?: number;
    /** Set when the poll is made on the spot, for this live session. */
    sessionId?: string;
  };
  PollSet: { pollSetId: string };

  LiveSession: { sessionId: string };
  Summary: { sessionId: string };
  SessionLeads: { sessionId: string };

  Recording: { recordingId: string };
  RecordingList: { deckId: string };

  Paywall: { reason: PaywallReason } | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type SignInStackParamList = {
  Introduction: undefined;
  SignIn: undefined;
  SignUp: { email: string };
  ResetPassword: { email: string };
  /** `code` is set when a link opened the screen. */
  SignInCode: { email: string; code?: string };
};

export type AppScreenProps<Name extends keyof AppStackParamList> = NativeStackScreenProps<
  AppStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof MainTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<MainTabParamList, Name>,
  NativeStackScreenProps<AppStackParamList>
>;

export type SignInScreenProps<Name extends keyof SignInStackParamList> = NativeStackScreenProps<
  SignInStackParamList,
  Name
>;

/** The navigation object of any signed-in screen. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<AppStackParamList>>();
}
