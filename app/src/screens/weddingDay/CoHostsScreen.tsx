import { useTranslation } from 'react-i18next';
import type { HostMember } from '@wedding/contract/schemas/co-hosts';
import { useCoHostWrites, useHosts } from '../../api/coHosts';
import { FormSubmit, FormText } from '../../components/forms/FormControls';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { RoundButton } from '../../components/ui/RoundButton';
import { Row, RowGroup } from '../../components/ui/Rows';
import { Loaded } from '../../components/ui/States';
import { useServerForm } from '../../hooks/useServerForm';
import { confirm, notify, notifyFailure } from '../../store/feedback';
import { useSession } from '../../store/session';

function RemoveButton({ host: { userId, phoneDisplay: phone } }: { host: HostMember }) {
  const { t } = useTranslation();
  const { remove } = useCoHostWrites();
  async function askAndRemove() {
    const question = { title: t('coHosts.removeQuestion'), message: t('coHosts.removeConsequence', { phone }) };
    if (await confirm({ ...question, confirmLabel: t('common.remove') })) await remove(userId).catch(notifyFailure);
  }
  return <RoundButton icon="person-remove-outline" label={t('coHosts.remove', { phone })} onPress={askAndRemove} />;
}

function AddCoHost() {
  const { t } = useTranslation();
  const form = useServerForm<{ phone: string }>({
    initial: { phone: '' },
    save: useCoHostWrites().add,
    onSaved: () => notify(t('coHosts.added')),
    clearOnSave: true,
  });
  return (
    <Card className="gap-3">
      <FormText
        control={form.control}
        name="phone"
        label={t('coHosts.phone')}
        hint={t('coHosts.phoneHint')}
        keyboardType="phone-pad"
        onSubmitEditing={form.submit}
      />
      <FormSubmit label={t('coHosts.add')} form={form} />
    </Card>
  );
}

function Hosts({ hosts }: { hosts: HostMember[] }) {
  const { t } = useTranslation();
  const myId = useSession(({ host }) => host?.userId);
  const isOwner = hosts.some(({ userId, role }) => userId === myId && role === 'owner');
  return (
    <>
      <RowGroup>
        {hosts.map((host) => {
          const role = t(`coHosts.role.${host.role}`);
          return (
            <Row
              key={host.userId}
              icon="person-outline"
              title={host.phoneDisplay}
              description={host.userId === myId ? t('coHosts.you', { role }) : role}
              trailing={isOwner && host.role === 'cohost' && <RemoveButton host={host} />}
            />
          );
        })}
      </RowGroup>
      {isOwner ? <AddCoHost /> : <Notice look="info" message={t('coHosts.ownerOnly')} />}
    </>
  );
}

export default function CoHostsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('coHosts.title')} subtitle={t('coHosts.intro')}>
      <Loaded query={useHosts()}>{(hosts) => <Hosts hosts={hosts} />}</Loaded>
    </Screen>
  );
}
