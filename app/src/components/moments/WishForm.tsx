import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import { useSendWish, type WishDraft } from '../../api/wishes';
import { useServerForm } from '../../hooks/useServerForm';
import { pickFromGallery, prepareMedia } from '../../services/mediaPicker';
import { notify, notifyFailure } from '../../store/feedback';
import { FormSubmit, FormText } from '../forms/FormControls';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { WishPhoto } from './WishCard';

export function WishForm() {
  const { t } = useTranslation();
  const form = useServerForm<WishDraft>({
    initial: { text: '', photo: '' },
    save: useSendWish(),
    clearOnSave: true,
    onSaved: () => notify(t('wishes.sent')),
  });
  const photo = form.watch('photo');
  const setPhoto = (uri: string) => form.setValue('photo', uri, { shouldDirty: true });

  async function pickPhoto(): Promise<void> {
    const [picked] = await pickFromGallery(['images'], 1);
    if (picked) setPhoto((await prepareMedia(picked)).uri);
  }

  return (
    <Card className="gap-3">
      <FormText control={form.control} name="text" label={t('wishes.text')} multiline limit={limits.wish} />
      {photo ? <WishPhoto uri={photo} /> : null}
      <Button
        kind="outline"
        compact
        icon={photo ? 'close' : 'image-outline'}
        label={t(photo ? 'wishes.removePhoto' : 'wishes.addPhoto')}
        onPress={() => (photo ? setPhoto('') : pickPhoto().catch(notifyFailure))}
      />
      <FormSubmit label={t('wishes.send')} form={form} />
    </Card>
  );
}
