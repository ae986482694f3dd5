import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import type { Announcement, NewAnnouncement } from '@wedding/contract/schemas/announcements';
import { useAnnouncements, useAnnouncementWrites } from '../../api/announcements';
import { FormSubmit, FormSwitch, FormText } from '../../components/forms/FormControls';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { RoundButton } from '../../components/ui/RoundButton';
import { SectionTitle } from '../../components/ui/Rows';
import { EmptyState, Loaded } from '../../components/ui/States';
import { AnnouncementCard } from '../../components/updates/AnnouncementCard';
import { useServerForm } from '../../hooks/useServerForm';
import { confirm, notify, notifyFailure } from '../../store/feedback';

function DeleteButton({ announcement: { id, title } }: { announcement: Announcement }) {
  const { t } = useTranslation();
  const { withdraw } = useAnnouncementWrites();
  async function askAndDelete() {
    const question = { title: t('announce.deleteQuestion'), message: t('announce.deleteConsequence', { title }) };
    if (await confirm({ ...question, confirmLabel: t('common.delete') })) await withdraw(id).catch(notifyFailure);
  }
  return <RoundButton icon="trash-outline" label={t('announce.delete', { title })} onPress={askAndDelete} />;
}

function Composer() {
  const { t } = useTranslation();
  const form = useServerForm<NewAnnouncement>({
    initial: { title: '', body: '', urgent: false },
    save: useAnnouncementWrites().broadcast,
    onSaved: () => notify(t('announce.sent')),
    clearOnSave: true,
  });
  const { control } = form;
  return (
    <Card className="gap-3">
      <FormText control={control} name="title" label={t('announce.heading')} limit={limits.announcementTitle} />
      <FormText control={control} name="body" label={t('announce.body')} limit={limits.announcementBody} multiline />
      <FormSwitch control={control} name="urgent" label={t('announce.urgent')} hint={t('announce.urgentHint')} />
      <FormSubmit label={t('announce.send')} form={form} />
    </Card>
  );
}

export default function AnnounceScreen() {
  const { t } = useTranslation();
  const announcements = useAnnouncements();
  return (
    <Screen title={t('announce.title')} subtitle={t('announce.intro')}>
      <Composer />
      <SectionTitle>{t('announce.history')}</SectionTitle>
      <Loaded query={announcements}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="megaphone-outline" message={t('announce.empty')} />
          ) : (
            items.map((item) => (
              <AnnouncementCard key={item.id} announcement={item} action={<DeleteButton announcement={item} />} />
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
