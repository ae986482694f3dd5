import { useState } from 'react';
import type { ListSource } from '../../api/import';
import { ContactsStep } from '../../components/import/ContactsStep';
import type { ActionCounts } from '../../components/import/previewRows';
import { ReviewStep } from '../../components/import/ReviewStep';
import { SavedStep } from '../../components/import/SavedStep';
import { SourceStep } from '../../components/import/SourceStep';

type Step =
  | { at: 'source' }
  | { at: 'contacts' }
  | { at: 'review'; source: ListSource; from: 'source' | 'contacts' }
  | { at: 'saved'; counts: ActionCounts };

/** One route, since a file can't be a route's parameter. Back goes a step back. */
export default function ImportGuestsScreen() {
  const [step, setStep] = useState<Step>({ at: 'source' });
  // Kept here, so that going back from the preview loses neither.
  const [pasted, setPasted] = useState('');
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());
  const start = () => setStep({ at: 'source' });

  switch (step.at) {
    case 'source':
      return (
        <SourceStep
          pasted={pasted}
          onPaste={setPasted}
          onContacts={() => setStep({ at: 'contacts' })}
          onSource={(source) => setStep({ at: 'review', source, from: 'source' })}
        />
      );
    case 'contacts':
      return (
        <ContactsStep
          picked={picked}
          onPick={setPicked}
          onBack={start}
          onSource={(source) => setStep({ at: 'review', source, from: 'contacts' })}
        />
      );
    case 'review':
      return (
        <ReviewStep
          source={step.source}
          onBack={() => setStep({ at: step.from })}
          onSaved={(counts) => {
            setPasted('');
            setPicked(new Set());
            setStep({ at: 'saved', counts });
          }}
        />
      );
    case 'saved':
      return <SavedStep counts={step.counts} onAnother={start} />;
  }
}
