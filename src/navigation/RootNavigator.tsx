import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { ContactEditorScreen } from '../screens/contacts/ContactEditorScreen';
import { ContactLogScreen } from '../screens/contacts/ContactLogScreen';
import { DocumentPickerScreen } from '../screens/documents/DocumentPickerScreen';
import { DocumentPreviewScreen } from '../screens/documents/DocumentPreviewScreen';
import { DraftEditorScreen } from '../screens/drafts/DraftEditorScreen';
import { ScreenGuard } from '../screens/failures/ScreenGuard';
import { FileFeeScreen } from '../screens/fees/FileFeeScreen';
import { FileDetailScreen } from '../screens/files/FileDetailScreen';
import { FileEditorScreen } from '../screens/files/FileEditorScreen';
import { SimilarFileScreen } from '../screens/files/SimilarFileScreen';
import { FormImportScreen } from '../screens/formImport/FormImportScreen';
import { NotificationTaps } from '../screens/notifications/NotificationTaps';
import { ScheduledNotificationsScreen } from '../screens/notifications/ScheduledNotificationsScreen';
import { PartyEditorScreen } from '../screens/parties/PartyEditorScreen';
import { InvitationLettersScreen } from '../screens/records/InvitationLettersScreen';
import { RecordQuestionsScreen } from '../screens/records/questions/RecordQuestionsScreen';
import { SessionEditorScreen } from '../screens/sessions/SessionEditorScreen';
import { PolicyScreen } from '../screens/settings/PolicyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';
import { BackupScreen } from '../screens/sync/BackupScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { palettes } from '../theme/palettes';
import { SchemeContext } from '../theme/useTheme';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.page } },
};

export function RootNavigator() {
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[useContext(SchemeContext)]}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={ScreenGuard}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="FileEditor" component={FileEditorScreen} />
        <Stack.Screen name="FileDetail" component={FileDetailScreen} />
        <Stack.Screen name="PartyEditor" component={PartyEditorScreen} />
        <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="DocumentPicker" component={DocumentPickerScreen} />
        <Stack.Screen name="DraftEditor" component={DraftEditorScreen} />
        <Stack.Screen name="ScheduledNotifications" component={ScheduledNotificationsScreen} />
        <Stack.Screen name="DocumentPreview" component={DocumentPreviewScreen} />
        <Stack.Screen name="RecordQuestions" component={RecordQuestionsScreen} />
        <Stack.Screen name="InvitationLetters" component={InvitationLettersScreen} />
        <Stack.Screen name="FileFee" component={FileFeeScreen} />
        <Stack.Screen name="FormImport" component={FormImportScreen} />
        <Stack.Screen name="SimilarFile" component={SimilarFileScreen} />
        <Stack.Screen name="ContactLog" component={ContactLogScreen} />
        <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
        <Stack.Screen name="Policy" component={PolicyScreen} />
        {/* Not a native modal, which on iOS would stand above the app lock. */}
        <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
      </Stack.Navigator>
      <NotificationTaps />
    </NavigationContainer>
  );
}
