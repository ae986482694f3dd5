import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { limits } from '@wedding/contract/limits';
import { useWedding } from '../../api/wedding';
import type { useUploadDraft } from '../../hooks/useUploadDraft';
import { kindOf, pickFromGallery, takeWithCamera, type PickedMedia } from '../../services/mediaPicker';
import { useSession } from '../../store/session';
import { palette } from '../../theme/tokens';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

function PickedTile({ item, onRemove, disabled }: { item: PickedMedia; onRemove: () => void; disabled: boolean }) {
  const { t } = useTranslation();
  const kind = kindOf(item);
  return (
    <Pressable
      role="button"
      aria-label={`${t('common.remove')}: ${item.fileName ?? t(`moments.${kind}`)}`}
      disabled={disabled}
      onPress={onRemove}
      className="h-16 w-16 items-center justify-center overflow-hidden rounded-lg bg-surface active:opacity-80"
    >
      {kind === 'video' ? (
        <Icon name="videocam-outline" size={28} />
      ) : (
        <Image source={{ uri: item.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      <View className="absolute right-0.5 top-0.5">
        <IconDisc icon="close" size={22} color={palette.surface} tint={palette.ink} />
      </View>
    </Pressable>
  );
}

interface Props {
  /** Lives outside, so that closing the sheet loses nothing. */
  draft: ReturnType<typeof useUploadDraft>;
  /** Who will see it. */
  audience: string;
  onClose: () => void;
}

export function UploadSheet({ draft, audience, onClose }: Props) {
  const { t } = useTranslation();
  const { picked, pick, preparing } = draft;
  const isGuest = useSession(({ role }) => role === 'guest');
  const isModerated = useWedding()?.moderationOn && isGuest;
  const room = limits.uploadBatch - picked.length;
  const busy = preparing !== undefined;
  const source = { kind: 'outline', compact: true, className: 'grow', disabled: busy || room === 0 } as const;

  return (
    <Sheet title={t('uploads.title')} onClose={onClose}>
      <Txt variant="secondary">{isModerated ? `${audience} ${t('uploads.moderated')}` : audience}</Txt>
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...source}
          icon="camera-outline"
          label={t('uploads.takePhoto')}
          onPress={() => pick(takeWithCamera('images'))}
        />
        <Button
          {...source}
          icon="videocam-outline"
          label={t('uploads.recordVideo')}
          onPress={() => pick(takeWithCamera('videos'))}
        />
        <Button
          {...source}
          icon="images-outline"
          label={t('uploads.fromGallery')}
          onPress={() => pick(pickFromGallery(['images', 'videos'], room))}
        />
      </View>
      <Txt variant="caption">{t('uploads.limits', { most: limits.uploadBatch, seconds: limits.videoSeconds })}</Txt>
      {draft.cameraRefused && <Notice look="warning" message={t('uploads.cameraRefused')} />}
      {draft.problems.map((problem, index) => (
        <Notice key={index} message={problem} />
      ))}
      {picked.length > 0 && (
        <>
          <View className="flex-row flex-wrap gap-2">
            {picked.map((item, index) => (
              <PickedTile key={index} item={item} disabled={busy} onRemove={() => draft.unpick(item)} />
            ))}
          </View>
          <TextField
            label={t('uploads.caption')}
            value={draft.caption}
            onChangeText={draft.setCaption}
            editable={!busy}
            limit={limits.caption}
            error={draft.captionError}
          />
          <Button
            label={t(busy ? 'uploads.preparing' : 'uploads.share', { number: preparing, total: picked.length })}
            busy={busy}
            onPress={draft.share}
          />
        </>
      )}
    </Sheet>
  );
}
