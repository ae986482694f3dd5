import { useTranslation } from 'react-i18next';
import { defaultTimeZone } from '@wedding/contract/choices';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { createWedding, useWeddingsToOpen } from '../../api/hostWedding';
import { FormScreen } from '../../components/forms/FormScreen';
import { AccountRows } from '../../components/host/AccountRows';
import {
  CoupleSection,
  DatesSection,
  ModerationSection,
  type WeddingBasics,
} from '../../components/host/WeddingBasics';
import { WeddingRows } from '../../components/host/WeddingRows';
import { LanguageChoice } from '../../components/settings/LanguageChoice';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/Rows';
import { Txt } from '../../components/ui/Txt';
import { useServerForm } from '../../hooks/useServerForm';
import { openWedding, useSession } from '../../store/session';

const blankWedding: WeddingBasics = {
  partnerA: '',
  partnerB: '',
  title: '',
  startDate: '',
  endDate: '',
  timeZone: defaultTimeZone,
  moderationOn: false,
};

/** Keeps a co-host from creating a wedding that already exists. */
function ExistingWeddings() {
  const { t } = useTranslation();
  const { data, error, refetch } = useWeddingsToOpen();
  if (data?.length) {
    return (
      <>
        <SectionTitle>{t('weddings.alreadyHosting')}</SectionTitle>
        <WeddingRows weddings={data} />
        <SectionTitle>{t('weddings.orStartNew')}</SectionTitle>
      </>
    );
  }
  if (!error) return null;
  return (
    <Notice look="warning" message={t('weddings.listFailed')}>
      <Button compact kind="outline" label={t('common.retry')} onPress={refetch} />
    </Notice>
  );
}

/** A host with no wedding has no More tab, so its account rows stand here. */
function Account() {
  const { t } = useTranslation();
  const phone = useSession(({ host }) => host?.phone);
  return (
    <>
      <SectionTitle>{t('weddings.joinTitle')}</SectionTitle>
      <Txt variant="secondary">{t('weddings.joinHint', { phone })}</Txt>
      <SectionTitle>{t('tabs.Settings')}</SectionTitle>
      <LanguageChoice />
      <AccountRows />
    </>
  );
}

export default function CreateWeddingScreen() {
  const { t } = useTranslation();
  const isFirstScreen = useSession(({ host }) => !host?.weddingId);
  const form = useServerForm<WeddingBasics, Wedding>({
    initial: blankWedding,
    save: createWedding,
    onSaved: ({ id }) => openWedding(id),
  });
  return (
    <FormScreen
      form={form}
      title={t('weddings.newTitle')}
      subtitle={t('weddings.newHint')}
      submitLabel={t('weddings.create')}
    >
      {isFirstScreen && <ExistingWeddings />}
      <CoupleSection />
      <DatesSection zoneHint={t('weddingForm.zoneHint')} />
      <ModerationSection />
      {isFirstScreen && <Account />}
    </FormScreen>
  );
}
