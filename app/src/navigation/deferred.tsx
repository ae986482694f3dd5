import { useEffect, type FunctionComponent } from 'react';
import { create } from 'zustand';
import { Unreachable } from '../api/failure';
import { Screen } from '../components/layout/Screen';
import { FailedState, LoadingState } from '../components/ui/States';
import { reportCrash } from '../services/crashReports';

type Chunk = typeof import('../screens/deferred');

const useChunk = create<{ chunk?: Chunk; failed: boolean }>(() => ({ failed: false }));

/** Downloads the rest of the app. Resolves to nothing if that fails. */
export async function loadDeferred(): Promise<Chunk | undefined> {
  useChunk.setState({ failed: false });
  const chunk = await import('../screens/deferred').catch((error: Error) => void reportCrash(error));
  useChunk.setState({ chunk, failed: !chunk });
  return chunk;
}

function Pending({ failed }: { failed: boolean }) {
  useEffect(() => void loadDeferred(), []);
  return (
    <Screen>{failed ? <FailedState error={new Unreachable()} onRetry={loadDeferred} /> : <LoadingState />}</Screen>
  );
}

/** A screen from outside the first download. React.lazy would hold it back 300 ms, and can't retry. */
export function deferred(name: Extract<keyof Chunk, `${string}Screen`>): FunctionComponent {
  return function DeferredScreen(props) {
    const { chunk, failed } = useChunk();
    const Loaded = chunk?.[name] as FunctionComponent | undefined;
    return Loaded ? <Loaded {...props} /> : <Pending failed={failed} />;
  };
}
