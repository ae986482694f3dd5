import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { palette } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { EventDisc } from '../ui/IconDisc';
import { Modal } from '../ui/Modal';
import { Row, RowGroup } from '../ui/Rows';

interface Props {
  title: string;
  events: WeddingEvent[];
  picked: WeddingEvent;
  onPick: (eventId: string) => void;
}

/** The picked event, which opens a list of the others if there are any. */
export function EventPicker({ title, events, picked, onPick }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const describe = (event: WeddingEvent) => ({
    title: eventName(event, language),
    description: formatMoment(event.startsAt, language),
    leading: <EventDisc type={event.type} />,
  });
  const opener = events.length > 1 && {
    onPress: () => setOpen(true),
    trailing: <Icon name="chevron-down" color={palette.muted} />,
  };

  return (
    <>
      <RowGroup>
        <Row {...describe(picked)} {...opener} />
      </RowGroup>
      {open && (
        <Modal
          title={title}
          onClose={close}
          actions={<Button kind="text" compact label={t('common.close')} onPress={close} />}
        >
          <RowGroup>
            {events.map((event) => (
              <Row
                key={event.id}
                {...describe(event)}
                trailing={event.id === picked.id && <Icon name="checkmark" color={palette.sindoor} />}
                onPress={() => {
                  close();
                  onPick(event.id);
                }}
              />
            ))}
          </RowGroup>
        </Modal>
      )}
    </>
  );
}
