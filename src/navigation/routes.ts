import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PolicyKey } from '../content/policies';
import type { Day } from '../domain/day';
import type { PartyRole } from '../domain/party';

export type TabRoutes = {
  Files: undefined;
  Calendar: { day: Day; view: 'month' | 'agenda' } | undefined;
  Fees: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FileEditor: { fileId: string } | undefined;
  FormImport: undefined;
  SimilarFile: { fileId: string };
  FileDetail: { fileId: string };
  PartyEditor: { fileId: string; partyId?: string; role?: PartyRole };
  ContactLog: { fileId: string };
  ContactEditor: { fileId: string; contactId?: string; personId?: string };
  SessionEditor: { fileId: string; sessionId?: string; day?: Day };
  DocumentPicker: { fileId: string };
  RecordQuestions: { documentId: string };
  InvitationLetters: { fileId: string };
  DraftEditor: { documentId: string };
  DocumentPreview: { documentId: string };
  FileFee: { fileId: string };
  Profile: undefined;
  Sync: undefined;
  Backup: undefined;
  ScheduledNotifications: undefined;
  Paywall: undefined;
  Policy: { policy: PolicyKey };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
