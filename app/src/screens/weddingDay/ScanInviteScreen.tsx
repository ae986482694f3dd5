import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findInviteCode } from '@wedding/contract/rules/invite-code';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QrScanner } from '../../components/weddingDay/QrScanner';
import { useScanOnce } from '../../hooks/useScanOnce';
import type { ScreenProps } from '../../navigation/types';
import { buzz } from '../../services/haptics';
import { openInvite } from '../../store/inviteLink';

export default function ScanInviteScreen({ navigation }: ScreenProps<'ScanInvite'>) {
  const { t } = useTranslation();
  const [sawOtherQr, setSawOtherQr] = useState(false);
  const { onSighting } = useScanOnce((text) => {
    const code = findInviteCode(text);
    buzz(code !== null);
    if (!code) return setSawOtherQr(true);
    // For a guest who scans the invite that is open already, nothing else would close the camera.
    navigation.popToTop();
    openInvite(code);
  });

  return (
    <Screen title={t('scanInvite.title')} subtitle={t('scanInvite.hint')}>
      <QrScanner onSighting={onSighting} />
      {sawOtherQr && <Notice message={t('scanInvite.notAnInvite')} />}
      <Button kind="outline" label={t('scanInvite.typeInstead')} onPress={() => navigation.popTo('EnterCode')} />
    </Screen>
  );
}
