import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import type { HostCircle, NewCircle } from '@wedding/contract/schemas/circles';
import { useCircles, useCreateCircle } from '../../api/circles';
import { FormSubmit, FormSwitch, FormText } from '../../components/forms/FormControls';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Row, RowGroup, SectionTitle } from '../../components/ui/Rows';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/types';

export default function CirclesAdminScreen({ navigation }: ScreenProps<'CirclesAdmin'>) {
  const { t } = useTranslation();
  const circles = useCircles<HostCircle>();
  const open = ({ id }: HostCircle) => navigation.navigate('CircleAdmin', { circleId: id });
  const form = useServerForm<NewCircle, HostCircle>({
    initial: { name: '', requestable: false },
    save: useCreateCircle().mutateAsync,
    clearOnSave: true,
    onSaved: open,
  });

  const circleRow = (circle: HostCircle) => (
    <Row
      key={circle.id}
      icon="people-circle-outline"
      title={circle.name}
      description={t('circles.memberCount', { count: circle.memberCount })}
      trailing={
        circle.requestCount > 0 ? (
          <Pill look="solid" label={t('circles.requestCount', { count: circle.requestCount })} />
        ) : undefined
      }
      onPress={() => open(circle)}
    />
  );
  return (
    <Screen title={t('more.CirclesAdmin')} subtitle={t('more.CirclesAdminHint')} onRefresh={circles.refetch}>
      <Loaded query={circles}>
        {(all) =>
          all.length > 0 ? (
            <RowGroup>{all.map(circleRow)}</RowGroup>
          ) : (
            <EmptyState icon="people-circle-outline" message={t('circles.emptyForHost')} />
          )
        }
      </Loaded>
      <SectionTitle>{t('circles.new')}</SectionTitle>
      <Card className="gap-3">
        <FormText control={form.control} name="name" label={t('circles.name')} limit={limits.name} />
        <FormSwitch
          control={form.control}
          name="requestable"
          label={t('circles.requestable')}
          hint={t('circles.requestableHint')}
        />
        <FormSubmit label={t('circles.create')} form={form} />
      </Card>
    </Screen>
  );
}
