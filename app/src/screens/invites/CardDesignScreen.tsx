import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { languages } from '@wedding/contract/choices';
import { limits } from '@wedding/contract/limits';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useUpdateWedding } from '../../api/hostWedding';
import { FormChoice, FormSubmit, FormText } from '../../components/forms/FormControls';
import { CardPreview } from '../../components/invites/CardPreview';
import { DesignChoice } from '../../components/invites/DesignChoice';
import { InviteData, type InviteSources } from '../../components/invites/InviteData';
import { MessagePreview } from '../../components/invites/MessagePreview';
import { WordingField } from '../../components/invites/WordingField';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Row, RowGroup, SectionTitle } from '../../components/ui/Rows';
import { Txt } from '../../components/ui/Txt';
import { useServerForm } from '../../hooks/useServerForm';
import { notify } from '../../store/feedback';
import { invitationFor } from '../../utils/invitation';
import { guestCodeIn, inviteMessage, standardWording } from '../../utils/inviteMessage';

interface Values extends Pick<Wedding, 'cardDesign' | 'cardLanguage' | 'cardLine'> {
  /** Null: the standard wording, which follows each guest's language. */
  inviteMessage: string | null;
}

// Shown until the wedding has a guest.
const sampleCode = 'XXXXXXXX';

function CardDesignForm({ wedding, events, guests }: InviteSources) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateWedding();
  const { cardDesign, cardLanguage, cardLine } = wedding;
  const form = useServerForm<Values>({
    initial: { cardDesign, cardLanguage, cardLine, inviteMessage: wedding.inviteMessage || null },
    save: async (values) =>
      guestCodeIn(values.inviteMessage ?? '', guests)
        ? false
        : update.mutateAsync({ ...values, inviteMessage: values.inviteMessage ?? '' }),
    onSaved() {
      notify(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const design = useController({ control, name: 'cardDesign' }).field;
  const { field: wording, fieldState } = useController({ control, name: 'inviteMessage' });
  const values = form.watch();
  const pastedCode = guestCodeIn(wording.value ?? '', guests);
  const codeProblem = pastedCode && t('cardDesign.pastedCode', { code: pastedCode });
  const standard = standardWording(values.cardLanguage);

  const example = guests.find(({ codeStatus }) => codeStatus === 'active') ?? {
    name: t('cardDesign.sampleName', { lng: values.cardLanguage }),
    partySizeMax: 1,
    eventIds: events.map(({ id }) => id),
    inviteCode: sampleCode,
    inviteUrl: t('cardDesign.sampleLink', { lng: values.cardLanguage }),
  };
  const invitation = invitationFor(
    { ...example, language: null },
    { ...wedding, ...values, inviteMessage: '' },
    events,
  );

  return (
    <Screen
      title={t('more.CardDesign')}
      footer={<FormSubmit label={t('common.save')} form={{ ...form, failure: codeProblem ?? form.failure }} />}
    >
      <DesignChoice value={design.value} onChange={design.onChange} />
      <CardPreview invitation={invitation} />
      <Txt variant="caption" className="text-center">
        {t('cardDesign.previewNote')}
      </Txt>
      <FormText
        control={control}
        name="cardLine"
        label={t('cardDesign.line')}
        hint={t('cardDesign.lineHint')}
        limit={limits.cardLine}
      />
      <FormChoice
        control={control}
        name="cardLanguage"
        label={t('cardDesign.language')}
        hint={t('cardDesign.languageHint')}
        choices={languages.map((value) => ({ value, label: t(`languages.${value}`) }))}
      />
      <RowGroup>
        <Row
          icon="heart-outline"
          title={t('cardDesign.details')}
          description={t('cardDesign.detailsHint')}
          onPress={() => navigation.navigate('WeddingDetails')}
        />
      </RowGroup>
      <SectionTitle>{t('sending.message')}</SectionTitle>
      <WordingField
        wording={wording.value ?? standard}
        onChange={(typed) => wording.onChange(typed === standard ? null : typed)}
        error={codeProblem ?? fieldState.error?.message}
      />
      {wording.value !== null && (
        <Button compact kind="text" label={t('cardDesign.useStandard')} onPress={() => wording.onChange(null)} />
      )}
      <Txt variant="label">{t('cardDesign.messagePreview')}</Txt>
      <MessagePreview text={inviteMessage(invitation, wording.value?.trim() ?? '')} />
    </Screen>
  );
}

export default function CardDesignScreen() {
  return <InviteData>{(sources) => <CardDesignForm {...sources} />}</InviteData>;
}
