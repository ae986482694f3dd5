import './theme/global.css';
import { StatusBar } from 'expo-status-bar';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useLiveUpdates } from './api/live';
import { QueryScope } from './api/QueryScope';
import { useGuestView } from './api/wedding';
import { OpeningInvite } from './components/entry/OpeningInvite';
import { CrashBoundary } from './components/layout/CrashBoundary';
import { FeedbackHost } from './components/layout/FeedbackHost';
import { useLeaveLostWedding } from './hooks/useLeaveLostWedding';
import { usePushNotifications } from './hooks/usePushNotifications';
import { useUploadRunner } from './hooks/useUploadRunner';
import { startTranslations } from './i18n';
import { SessionStack } from './navigation/SessionStack';
import { watchInviteLinks } from './services/inviteLinks';
import { startPlatform } from './services/startPlatform';
import { openInvite, useInviteLink } from './store/inviteLink';
import { useIdentity } from './store/session';
import { paperTheme } from './theme/libraryThemes';

const useStarted = create(() => false);
void Promise.allSettled([startPlatform(), startTranslations(), watchInviteLinks(openInvite)]).then(() =>
  useStarted.setState(true),
);

// A browser's are unknown at first, and the provider would draw nothing until it had measured them.
const firstMetrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** What runs for the signed-in identity, whichever screen is open. */
function BackgroundWork() {
  // Read from the start, so that a revoked invite is noticed on any screen.
  useGuestView();
  useLiveUpdates();
  useLeaveLostWedding();
  usePushNotifications();
  useUploadRunner();
  return null;
}

function CurrentIdentity() {
  const identity = useIdentity();
  if (useInviteLink((link) => link.opening)) return <OpeningInvite />;
  return (
    <QueryScope>
      <PaperProvider theme={paperTheme}>
        <SessionStack />
        {identity && <BackgroundWork />}
      </PaperProvider>
    </QueryScope>
  );
}

export function App() {
  if (!useStarted()) return null;
  return (
    <SafeAreaProvider initialMetrics={firstMetrics}>
      <StatusBar style="dark" />
      <CrashBoundary>
        <CurrentIdentity />
      </CrashBoundary>
      <FeedbackHost />
    </SafeAreaProvider>
  );
}
