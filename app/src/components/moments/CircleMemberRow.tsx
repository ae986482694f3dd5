import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CircleMember } from '@wedding/contract/schemas/circles';
import { useMemberDecision } from '../../api/circles';
import { confirm, notifyFailure } from '../../store/feedback';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';

const choices = { requested: ['member', 'denied'], joined: ['removed'] } as const;

export function CircleMemberRow({ member }: { member: CircleMember }) {
  const { t } = useTranslation();
  const { mutateAsync, isPending, variables } = useMemberDecision(member);
  const { name } = member;

  async function decide(status: 'member' | 'denied' | 'removed'): Promise<void> {
    const question = { title: t('circles.removeTitle', { name }), message: t('circles.removeMessage') };
    if (status === 'removed' && !(await confirm({ ...question, confirmLabel: t('common.remove') }))) return;
    await mutateAsync(status).catch(notifyFailure);
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 py-3">
      <Txt variant="strong" className="max-w-full grow">
        {name}
      </Txt>
      <View className="max-w-full flex-row flex-wrap gap-2">
        {choices[member.status === 'requested' ? 'requested' : 'joined'].map((status) => (
          <Button
            key={status}
            compact
            kind={status === 'member' ? 'primary' : 'outline'}
            label={t(`circles.decide.${status}`)}
            spokenLabel={`${t(`circles.decide.${status}`)}: ${name}`}
            busy={isPending && variables === status}
            onPress={() => decide(status)}
          />
        ))}
      </View>
    </View>
  );
}
