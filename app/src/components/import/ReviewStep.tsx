import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSheet } from '@wedding/contract/schemas/import';
import { isPassingFailure } from '../../api/failure';
import { sheetsToMatch, useImportPreview, useSaveImport, type ListSource } from '../../api/import';
import { useEvents } from '../../api/wedding';
import { describeFailure } from '../../i18n/describeFailure';
import { confirm } from '../../store/feedback';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { EmptyState, LoadingState } from '../ui/States';
import { ColumnsStep } from './ColumnsStep';
import { PreviewList } from './PreviewList';
import { countActions, type ActionCounts } from './previewRows';
import { useImportDraft } from './useImportDraft';

interface Props {
  source: ListSource;
  onBack: () => void;
  onSaved: (counts: ActionCounts) => void;
}

export function ReviewStep({ source, onBack, onSaved }: Props) {
  const { t } = useTranslation();
  const draft = useImportDraft();
  const preview = useImportPreview(source, draft.options);
  const save = useSaveImport(source);
  const events = useEvents().data ?? [];
  const [isMatching, setMatching] = useState(false);
  const counts = useMemo(() => countActions(preview.data?.rows ?? []), [preview.data]);

  // A choice of columns can make the next preview fail, and must then still be there to undo.
  const unmatched = sheetsToMatch(preview.error);
  const latestSheets = unmatched ?? (preview.isPlaceholderData ? undefined : preview.data?.sheets);
  const [sheets, setSheets] = useState<ImportSheet[]>();
  if (latestSheets && latestSheets !== sheets) setSheets(latestSheets);
  if (unmatched && !isMatching) setMatching(true);

  async function goBack() {
    if (save.isPending) return;
    if (isMatching && preview.data) return setMatching(false);
    const mayLeave =
      !draft.options.mends ||
      (await confirm({
        title: t('forms.discardTitle'),
        message: t('import.discardMessage'),
        confirmLabel: t('forms.discard'),
        cancelLabel: t('forms.keepEditing'),
      }));
    if (mayLeave) onBack();
  }
  usePreventRemove(true, () => void goBack());

  if (isMatching && sheets) {
    return (
      <ColumnsStep
        sheets={sheets}
        events={events}
        draft={draft}
        isUnmatched={Boolean(unmatched)}
        failure={unmatched ? null : preview.error}
        busy={preview.isFetching}
        onDone={() => setMatching(false)}
      />
    );
  }

  const heading = { title: t('import.previewTitle'), subtitle: source.label };
  if (!preview.data) {
    const action = isPassingFailure(preview.error)
      ? { label: t('common.retry'), onPress: () => preview.refetch() }
      : { label: t('import.chooseAnother'), onPress: goBack };
    return (
      <Screen {...heading}>
        {preview.error ? (
          <EmptyState icon="alert-circle-outline" message={describeFailure(preview.error)} action={action} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  const toSave = counts.add + counts.update;
  return (
    <Screen
      list
      {...heading}
      footer={
        <>
          {save.error && <Notice message={describeFailure(save.error)} />}
          <Button
            label={toSave > 0 ? t('import.save', { count: toSave }) : t('import.nothingToSave')}
            disabled={toSave === 0}
            busy={save.isPending || preview.isPlaceholderData}
            onPress={() =>
              save.mutate(
                { options: draft.options, key: draft.key },
                { onSuccess: ({ rows }) => onSaved(countActions(rows)) },
              )
            }
          />
        </>
      }
    >
      <PreviewList
        preview={preview.data}
        counts={counts}
        events={events}
        draft={draft}
        onMatchColumns={() => setMatching(true)}
      />
    </Screen>
  );
}
