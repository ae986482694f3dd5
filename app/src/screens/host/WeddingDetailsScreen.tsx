import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { HostedWedding } from '@wedding/contract/schemas/weddings';
import { useEvents, useHostedWedding } from '../../api/wedding';
import { FormText } from '../../components/forms/FormControls';
import { FormDate } from '../../components/forms/FormDate';
import { FormScreen } from '../../components/forms/FormScreen';
import { DeleteWeddingRow } from '../../components/host/DeleteWeddingRow';
import { FormSection } from '../../components/host/FormSection';
import { MealChoicesSection } from '../../components/host/MealChoicesSection';
import { CoupleSection, DatesSection, ModerationSection } from '../../components/host/WeddingBasics';
import { Screen } from '../../components/layout/Screen';
import { Row, RowGroup } from '../../components/ui/Rows';
import { Loaded } from '../../components/ui/States';
import { useWeddingDetailsForm } from '../../hooks/useWeddingDetailsForm';
import { dotted } from '../../i18n/scheduleText';
import { notify } from '../../store/feedback';
import { allQueries } from '../../utils/allQueries';

function DetailsForm({ wedding, events }: { wedding: HostedWedding; events: WeddingEvent[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, eventNames } = useWeddingDetailsForm(wedding, events, () => {
    notify(t('common.saved'));
    navigation.goBack();
  });
  const { control } = form;
  const name = { control, limit: limits.name, autoCapitalize: 'words' } as const;
  const inHindi = (what: string) => t('weddingForm.inHindi', { what });
  const card = [
    t(`cardDesign.designs.${wedding.cardDesign}`),
    t(`languages.${wedding.cardLanguage}`),
    t(wedding.inviteMessage ? 'weddingForm.ownMessage' : 'weddingForm.standardMessage'),
    wedding.cardLine && `“${wedding.cardLine}”`,
  ];

  return (
    <FormScreen form={form} title={t('more.WeddingDetails')} submitLabel={t('common.save')}>
      <CoupleSection />
      <DatesSection zoneHint={t('weddingForm.zoneChangeHint')}>
        <FormText {...name} name="city" label={t('weddingForm.city')} hint={t('weddingForm.cityHint')} />
      </DatesSection>
      <FormSection title={t('weddingForm.forGuests')}>
        <FormDate
          control={control}
          name="replyBy"
          label={t('weddingForm.replyBy')}
          hint={t('weddingForm.replyByHint')}
          marked={wedding}
          clearLabel={t('weddingForm.noReplyBy')}
        />
        <FormText {...name} name="contactName" label={t('weddingForm.contactName')} />
        <FormText
          control={control}
          name="contactPhone"
          keyboardType="phone-pad"
          label={t('weddingForm.contactPhone')}
          hint={t('weddingForm.contactHint')}
        />
      </FormSection>
      <RowGroup>
        <Row
          icon="color-palette-outline"
          title={t('more.CardDesign')}
          description={dotted(...card)}
          onPress={() => navigation.navigate('CardDesign')}
        />
      </RowGroup>
      <FormSection title={t('weddingForm.hindi')} hint={t('weddingForm.hindiHint')}>
        <FormText {...name} name="partnerAHindi" label={inHindi(t('weddingForm.partnerA'))} />
        <FormText {...name} name="partnerBHindi" label={inHindi(t('weddingForm.partnerB'))} />
        <FormText {...name} name="cityHindi" label={inHindi(t('weddingForm.city'))} />
        {eventNames.map((event, index) => (
          <FormText {...name} key={event.id} name={`eventNames.${index}.nameHindi`} label={inHindi(event.name)} />
        ))}
      </FormSection>
      <MealChoicesSection />
      <ModerationSection />
      {wedding.role === 'owner' && (
        <RowGroup>
          <DeleteWeddingRow wedding={wedding} />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export default function WeddingDetailsScreen() {
  const { t } = useTranslation();
  const needed = allQueries({ wedding: useHostedWedding(), events: useEvents() });
  if (needed.data) return <DetailsForm {...needed.data} />;
  return (
    <Screen title={t('more.WeddingDetails')}>
      <Loaded query={needed}>{() => null}</Loaded>
    </Screen>
  );
}
