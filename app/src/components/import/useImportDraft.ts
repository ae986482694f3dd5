import { useState } from 'react';
import type { ImportOptions, RowMend, SheetChoice } from '@wedding/contract/schemas/import';
import { randomId } from '../../services/randomId';

/** What the host has chosen so far. Each change makes a new save, with a key of its own. */
export function useImportDraft() {
  const [draft, setDraft] = useState<{ options: ImportOptions; key: string }>(() => ({ options: {}, key: randomId() }));
  const { sheets = [], mends = [] } = draft.options;
  const choose = (change: ImportOptions) => setDraft({ options: { ...draft.options, ...change }, key: randomId() });

  return {
    ...draft,
    choose,
    chooseForSheet(choice: SheetChoice) {
      const earlier = sheets.find(({ sheet }) => sheet === choice.sheet);
      choose({ sheets: [...sheets.filter((other) => other !== earlier), { ...earlier, ...choice }] });
    },
    mend(mend: RowMend) {
      const earlier = mends.find(({ sheet, line }) => sheet === mend.sheet && line === mend.line);
      choose({ mends: [...mends.filter((other) => other !== earlier), { ...earlier, ...mend }] });
    },
  };
}

export type ImportDraft = ReturnType<typeof useImportDraft>;
