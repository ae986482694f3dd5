import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GuestCircle } from '@wedding/contract/schemas/circles';
import { useCircles, useJoinCircle, useRequestAccess } from '../../api/circles';
import { FormSubmit, FormText } from '../../components/forms/FormControls';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Row, RowGroup, SectionTitle } from '../../components/ui/Rows';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useNow } from '../../hooks/useNow';
import { useServerForm } from '../../hooks/useServerForm';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';
import { codeKeyboard } from '../../services/keyboard';
import { notify, notifyFailure } from '../../store/feedback';

function RequestableRow({ circle: { id, name, status, mayRequestAt } }: { circle: GuestCircle }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const request = useRequestAccess(id);
  const row = { icon: 'lock-closed-outline', title: name } as const;

  if (status === 'requested') {
    const pending = <Pill look="warning" label={t('moments.status.pending')} />;
    return <Row {...row} description={t('circles.waiting')} trailing={pending} />;
  }
  if (mayRequestAt && Date.parse(mayRequestAt) > now) {
    return <Row {...row} description={t('circles.deniedUntil', { time: formatMoment(mayRequestAt, language) })} />;
  }
  return (
    <View>
      <Row {...row} />
      <Button
        kind="outline"
        compact
        className="mx-4 mb-3"
        label={t('circles.request')}
        spokenLabel={`${t('circles.request')}: ${name}`}
        busy={request.isPending}
        onPress={() => request.mutateAsync().catch(notifyFailure)}
      />
    </View>
  );
}

function CircleLists({ circles, onOpen }: { circles: GuestCircle[]; onOpen: (circle: GuestCircle) => void }) {
  const { t } = useTranslation();
  const mine = circles.filter(({ status }) => status === 'member');
  const others = circles.filter(({ status }) => status !== 'member');
  if (circles.length === 0) return <EmptyState icon="people-circle-outline" message={t('circles.emptyForGuest')} />;
  return (
    <>
      {mine.length > 0 && (
        <>
          <SectionTitle>{t('circles.mine')}</SectionTitle>
          <RowGroup>
            {mine.map((circle) => (
              <Row key={circle.id} icon="people-circle-outline" title={circle.name} onPress={() => onOpen(circle)} />
            ))}
          </RowGroup>
        </>
      )}
      {others.length > 0 && (
        <>
          <SectionTitle>{t('circles.others')}</SectionTitle>
          <RowGroup>
            {others.map((circle) => (
              <RequestableRow key={circle.id} circle={circle} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

export default function CirclesScreen({ navigation }: ScreenProps<'Circles'>) {
  const { t } = useTranslation();
  const circles = useCircles<GuestCircle>();
  const join = useJoinCircle();
  const openWall = ({ id }: GuestCircle) => navigation.navigate('CircleWall', { circleId: id });
  const form = useServerForm({
    initial: { code: '' },
    save: ({ code }: { code: string }) => join.mutateAsync(code),
    clearOnSave: true,
    onSaved: (circle) => (circle.status === 'member' ? openWall(circle) : notify(t('circles.needsApproval'))),
  });
  return (
    <Screen title={t('more.CirclesAdmin')} subtitle={t('more.CirclesAdminHint')} onRefresh={circles.refetch}>
      <Card className="gap-3">
        <FormText
          control={form.control}
          name="code"
          label={t('circles.enterCode')}
          autoCapitalize="characters"
          keyboardType={codeKeyboard}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={form.submit}
        />
        <FormSubmit label={t('circles.join')} form={form} />
      </Card>
      <Loaded query={circles}>{(all) => <CircleLists circles={all} onOpen={openWall} />}</Loaded>
    </Screen>
  );
}
