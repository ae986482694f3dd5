import { useTranslation } from 'react-i18next';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useLineup } from '../../api/lineup';
import { RowGroup, SectionTitle } from '../ui/Rows';
import { EmptyState, Loaded } from '../ui/States';
import { PerformanceRow } from './PerformanceRow';

function Performances({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('lineup.title')}</SectionTitle>
      <Loaded query={useLineup(eventId)}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="musical-notes-outline" message={t('lineup.empty')} />
          ) : (
            <RowGroup>
              {items.map((item, index) => (
                <PerformanceRow key={item.id} item={item} place={index + 1} />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </>
  );
}

/** Nothing for an event that isn't a Sangeet. */
export function GuestLineup({ event }: { event: WeddingEvent }) {
  return event.type === 'sangeet' && <Performances eventId={event.id} />;
}
