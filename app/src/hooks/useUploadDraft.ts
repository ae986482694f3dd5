import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import { isRefusal } from '../api/failure';
import { describeFailure } from '../i18n/describeFailure';
import { kindOf, prepareMedia, type PickedMedia } from '../services/mediaPicker';
import { useIdentity } from '../store/session';
import { queueUpload } from '../store/uploads';

/** What has been picked for a wall, up to the moment when it joins the upload queue. */
export function useUploadDraft(circleId: string | undefined, onQueued: () => void) {
  const { t } = useTranslation();
  const identity = useIdentity() ?? '';
  const [picked, setPicked] = useState<PickedMedia[]>([]);
  const [caption, setCaption] = useState('');
  const [problems, setProblems] = useState<string[]>([]);
  const [cameraRefused, setCameraRefused] = useState(false);
  /** The number of the item that is being compressed. */
  const [preparing, setPreparing] = useState<number>();
  const captionError =
    caption.trim().length > limits.caption ? t('forms.too_long', { limit: limits.caption }) : undefined;

  async function pick(picking: Promise<PickedMedia[] | null>): Promise<void> {
    try {
      const added = await picking;
      const all = [...picked, ...(added ?? [])];
      setCameraRefused(added === null);
      setProblems(all.length > limits.uploadBatch ? [t('uploads.tooMany', { limit: limits.uploadBatch })] : []);
      setPicked(all.slice(0, limits.uploadBatch));
    } catch {
      setProblems([t('uploads.pickFailed')]);
    }
  }

  async function share(): Promise<void> {
    if (captionError) return;
    const failures: string[] = [];
    for (const [index, item] of picked.entries()) {
      setPreparing(index + 1);
      try {
        await queueUpload(identity, await prepareMedia(item), { caption, circleId });
      } catch (error) {
        const reason = isRefusal(error) ? describeFailure(error) : t('uploads.noRoom');
        failures.push(t('uploads.leftOut', { name: item.fileName ?? t(`moments.${kindOf(item)}`), reason }));
      }
    }
    setPreparing(undefined);
    setPicked([]);
    setProblems(failures);
    if (failures.length > 0) return;
    setCaption('');
    onQueued();
  }

  const unpick = (item: PickedMedia) => setPicked(picked.filter((other) => other !== item));
  return { picked, pick, unpick, caption, setCaption, captionError, problems, cameraRefused, preparing, share };
}
