import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Refusal } from '../../api/failure';
import { describeFailure } from '../../i18n/describeFailure';
import { useConnection } from '../../store/connection';
import { useIdentity } from '../../store/session';
import { removeUpload, setUploadFailure, useUploads, type QueuedUpload } from '../../store/uploads';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { RowGroup } from '../ui/Rows';
import { Txt } from '../ui/Txt';

function UploadRow({ upload }: { upload: QueuedUpload }) {
  const { t } = useTranslation();
  const { id, kind, caption, failure } = upload;
  const offline = useConnection((connection) => connection.offline);
  const percent = useUploads(({ sending }) => (sending?.id === id ? Math.round(sending.fraction * 100) : null));

  function progress(): string {
    if (failure === 'unsendable') return t('uploads.failed', { reason: t('uploads.fileGone') });
    if (failure) return t('uploads.failed', { reason: describeFailure(new Refusal(failure.status, failure.reply)) });
    if (percent !== null) return t('uploads.sending', { percent });
    return t(offline ? 'uploads.waitingForConnection' : 'uploads.waiting');
  }

  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <Icon name={kind === 'video' ? 'videocam-outline' : 'image-outline'} color={palette.muted} />
      <View className="flex-1 gap-0.5">
        <Txt variant="label" numberOfLines={1}>
          {caption || t(`moments.${kind}`)}
        </Txt>
        <Txt variant="caption" tone={failure ? 'accent' : 'muted'}>
          {progress()}
        </Txt>
        {percent !== null && <View className="h-1 rounded-full bg-sindoor" style={{ width: `${percent}%` }} />}
      </View>
      {failure && <RoundButton icon="refresh" label={t('common.retry')} onPress={() => setUploadFailure(upload)} />}
      <RoundButton icon="close" label={t('common.remove')} onPress={() => removeUpload(upload)} />
    </View>
  );
}

/** A circle's wall shows its own uploads. Moments shows all, so that none is out of reach once a circle closes. */
export function UploadQueue({ circleId }: { circleId?: string }) {
  const identity = useIdentity();
  const uploads = useUploads(({ items }) => items).filter(
    (upload) => upload.identity === identity && (!circleId || upload.circleId === circleId),
  );
  if (uploads.length === 0) return null;
  return (
    <RowGroup>
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </RowGroup>
  );
}
