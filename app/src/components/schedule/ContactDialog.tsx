import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '../../services/openLink';
import { whatsAppWebLink } from '../../utils/chatLinks';
import { Button } from '../ui/Button';
import { Modal } from '../ui/Modal';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';

interface Props {
  name: string;
  /** In E.164. */
  phone: string;
  onClose: () => void;
}

export function ContactDialog({ name, phone, onClose }: Props) {
  const { t } = useTranslation();
  const [failed, setFailed] = useState(false);
  const opens = (url: string) => () => openLink(url).then(onClose, () => setFailed(true));
  return (
    <Modal
      title={t('hostContact.title')}
      onClose={onClose}
      actions={<Button kind="text" compact label={t('common.close')} onPress={onClose} />}
    >
      <Txt selectable>{[name, phone].filter(Boolean).join('\n')}</Txt>
      <Button icon="call-outline" label={t('hostContact.call')} onPress={opens(`tel:${phone}`)} />
      <Button
        kind="outline"
        icon="logo-whatsapp"
        label={t('hostContact.whatsApp')}
        onPress={opens(whatsAppWebLink(phone, ''))}
      />
      <Button kind="outline" icon="chatbubble-outline" label={t('hostContact.sms')} onPress={opens(`sms:${phone}`)} />
      {failed && <Notice message={t('hostContact.noApp')} />}
    </Modal>
  );
}
