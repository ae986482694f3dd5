import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CircleMember, HostCircle } from '@wedding/contract/schemas/circles';
import { useCircleMembers, useCircles, useDeleteCircle, useNewCircleCode } from '../../api/circles';
import { Screen } from '../../components/layout/Screen';
import { CircleMemberRow } from '../../components/moments/CircleMemberRow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row, RowGroup, SectionTitle } from '../../components/ui/Rows';
import { EmptyState, Loaded } from '../../components/ui/States';
import { Txt } from '../../components/ui/Txt';
import type { ScreenProps } from '../../navigation/types';
import { shareText } from '../../services/shareText';
import { confirm, notify, notifyFailure } from '../../store/feedback';

function CodeCard({ circle: { id, name, code, requestable } }: { circle: HostCircle }) {
  const { t } = useTranslation();
  const newCode = useNewCircleCode(id);
  const share = () =>
    shareText(t('circles.shareMessage', { name, code })).then(
      (outcome) => outcome === 'copied' && notify(t('circles.copied')),
      notifyFailure,
    );
  const askForNewCode = async () => {
    const question = { title: t('circles.newCodeTitle'), message: t('circles.newCodeMessage') };
    if (await confirm({ ...question, confirmLabel: t('circles.newCode') }))
      await newCode.mutateAsync().catch(notifyFailure);
  };
  return (
    <Card className="gap-2">
      <Txt variant="label">{t('circles.code')}</Txt>
      <Txt variant="figure" selectable className="tracking-widest">
        {code}
      </Txt>
      <Txt variant="secondary">{t(requestable ? 'circles.listed' : 'circles.unlisted')}</Txt>
      <View className="flex-row flex-wrap gap-2">
        <Button compact className="grow" icon="share-outline" label={t('circles.shareCode')} onPress={share} />
        <Button
          compact
          kind="outline"
          className="grow"
          label={t('circles.newCode')}
          busy={newCode.isPending}
          onPress={askForNewCode}
        />
      </View>
    </Card>
  );
}

function People({ title, people }: { title: string; people: CircleMember[] }) {
  if (people.length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {people.map((member) => (
          <CircleMemberRow key={member.guestId} member={member} />
        ))}
      </RowGroup>
    </>
  );
}

function CircleControls({ circle }: { circle: HostCircle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useCircleMembers(circle.id);
  const deletion = useDeleteCircle(circle.id);
  const askToDelete = async () => {
    const question = { title: t('circles.deleteTitle', { name: circle.name }), message: t('circles.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete') }))) return;
    await deletion.mutateAsync().then(() => navigation.isFocused() && navigation.goBack(), notifyFailure);
  };
  return (
    <>
      <CodeCard circle={circle} />
      <Loaded query={members}>
        {(all) => (
          <>
            <People title={t('circles.requests')} people={all.filter(({ status }) => status === 'requested')} />
            <People title={t('circles.members')} people={all.filter(({ status }) => status === 'member')} />
            {all.length === 0 && <EmptyState icon="people-outline" message={t('circles.noMembers')} />}
          </>
        )}
      </Loaded>
      <RowGroup>
        <Row
          icon="images-outline"
          title={t('circles.openWall')}
          onPress={() => navigation.navigate('CircleWall', { circleId: circle.id })}
        />
        <Row destructive icon="trash-outline" title={t('circles.delete')} onPress={askToDelete} />
      </RowGroup>
    </>
  );
}

export default function CircleAdminScreen({ route }: ScreenProps<'CircleAdmin'>) {
  const { t } = useTranslation();
  const circles = useCircles<HostCircle>();
  const circle = circles.data?.find(({ id }) => id === route.params.circleId);
  return (
    <Screen title={circle?.name ?? t('circles.one')}>
      <Loaded query={circles}>
        {() =>
          circle ? (
            <CircleControls circle={circle} />
          ) : (
            <EmptyState icon="people-circle-outline" message={t('errors.not_found')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
