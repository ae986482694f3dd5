import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Media } from '@wedding/contract/schemas/media';
import { useMediaDecision } from '../../api/media';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { confirm, notify } from '../../store/feedback';
import { useSession } from '../../store/session';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';
import { uploaderOf } from './describeMoment';

export function MomentDetails({ item }: { item: Media }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="shrink">
      <Txt variant="strong">{uploaderOf(item)}</Txt>
      <Txt variant="secondary">{formatMoment(item.createdAt, language)}</Txt>
      {item.circleName !== null && <Txt variant="secondary">{t('moments.inCircle', { name: item.circleName })}</Txt>}
      {item.caption ? <Txt>{item.caption}</Txt> : null}
    </View>
  );
}

/** Approve and hide for a host, and delete for whoever may. */
export function MomentActions({ item }: { item: Media }) {
  const { t } = useTranslation();
  const isHost = useSession(({ role }) => role === 'host');
  const { mutateAsync, isPending, variables } = useMediaDecision();
  if (!item.canDelete) return null;

  const decide = (status: 'visible' | 'hidden' | 'deleted') =>
    mutateAsync({ id: item.id, status }).then(
      () => notify(t(`moments.now.${status}`)),
      () => undefined,
    );
  const askToDelete = async () => {
    const question = { title: t('moments.deleteTitle'), message: t('moments.deleteMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete') })) await decide('deleted');
  };
  const look = (status: string) => ({
    compact: true,
    className: 'grow',
    busy: isPending && variables.id === item.id && variables.status === status,
  });

  return (
    <View className="flex-row flex-wrap gap-2">
      {isHost && item.status !== 'visible' && (
        <Button {...look('visible')} label={t('moments.approve')} onPress={() => decide('visible')} />
      )}
      {isHost && item.status !== 'hidden' && (
        <Button {...look('hidden')} kind="outline" label={t('moments.hide')} onPress={() => decide('hidden')} />
      )}
      <Button {...look('deleted')} kind="outline" label={t('common.delete')} onPress={askToDelete} />
    </View>
  );
}
