import { reloadAppAsync } from 'expo';
import { useEffect, type FunctionComponent } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { read } from '../api/client';
import { Screen } from '../components/layout/Screen';
import { EmptyState, LoadingState } from '../components/ui/States';
import { reportCrash } from '../services/crashReports';
import { notifyFailure } from '../store/feedback';

/** A browser remembers a failed import, and after an upgrade the old file is gone, so only a fresh start helps. */
const restartIfOnline = () => read('/health').then(() => reloadAppAsync(), notifyFailure);

function Pending({ failed }: { failed: boolean }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: restartIfOnline };
  return (
    <Screen>
      {failed ? (
        <EmptyState icon="cloud-offline-outline" message={t('common.screenMissing')} action={action} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

/** A screen from outside the first download. React.lazy would hold it back for 300 ms. */
export function deferred<Props extends object>(download: () => Promise<{ default: FunctionComponent<Props> }>) {
  const useDownload = create<{ Loaded?: FunctionComponent<Props>; failed: boolean }>(() => ({ failed: false }));

  const preload = () =>
    Promise.all([download(), import('../i18n/deferredText')]).then(
      ([screen]) => useDownload.setState({ Loaded: screen.default }),
      (error: Error) => {
        reportCrash(error);
        useDownload.setState({ failed: true });
      },
    );

  function DeferredScreen(props: Props) {
    const { Loaded, failed } = useDownload();
    useEffect(() => {
      if (!Loaded) void preload();
    }, [Loaded]);
    return Loaded ? <Loaded {...props} /> : <Pending failed={failed} />;
  }
  return Object.assign(DeferredScreen, { preload });
}
