import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { fileAddress, useFeed, type Feed } from '../../api/media';
import { useUploadDraft } from '../../hooks/useUploadDraft';
import { keepThumbnails } from '../../services/offlineThumbnails';
import { useIdentity } from '../../store/session';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/Chips';
import { EmptyState } from '../ui/States';
import { PagedList } from './PagedList';
import { Thumbnail } from './Thumbnail';
import { UploadQueue } from './UploadQueue';
import { UploadSheet } from './UploadSheet';

const thumbnailsKeptOffline = 60;

/** Moments, or with a circle's id that circle's wall. */
export function Wall({ title, circleId }: { title: string; circleId?: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const identity = useIdentity();
  const [side, setSide] = useState<Feed['side']>();
  const [adding, setAdding] = useState(false);
  const draft = useUploadDraft(circleId, () => setAdding(false));
  const feed = useFeed({ side, circleId });
  const isShutOut = isRefusal(feed.error, 'not_a_member') || isRefusal(feed.error, 'not_found');

  const everything = !side && !circleId && feed.data;
  useEffect(() => {
    if (!identity || !everything) return;
    const urls = everything.slice(0, thumbnailsKeptOffline).map(({ thumbUrl }) => fileAddress(thumbUrl));
    keepThumbnails(identity, urls).catch(() => undefined);
  }, [identity, everything]);

  if (isShutOut) {
    return (
      <Screen title={title}>
        <EmptyState icon="lock-closed-outline" message={t('errors.not_a_member')} />
      </Screen>
    );
  }

  const add = () => setAdding(true);
  const sides = [
    { value: undefined, label: t('common.all') },
    { value: 'bride', label: t('sides.bride') },
    { value: 'groom', label: t('sides.groom') },
  ] as const;
  return (
    <Screen
      list
      title={title}
      subtitle={circleId && t('circles.membersOnly')}
      titleAction={<Button compact icon="add" label={t('moments.upload')} onPress={add} />}
    >
      <PagedList
        query={feed}
        columns={3}
        header={
          <>
            <ChipChoice<Feed['side']> label={t('moments.filter')} choices={sides} value={side} onChange={setSide} />
            <UploadQueue circleId={circleId} />
          </>
        }
        empty={
          <EmptyState
            icon="images-outline"
            message={t(side ? 'moments.emptySide' : 'moments.empty')}
            action={{ label: t('moments.uploadFirst'), onPress: add }}
          />
        }
      >
        {(item) => <Thumbnail item={item} onPress={() => navigate('Moment', { id: item.id, side, circleId })} />}
      </PagedList>
      {adding && (
        <UploadSheet
          draft={draft}
          audience={circleId ? t('circles.membersOnly') : t('uploads.forEveryone')}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
