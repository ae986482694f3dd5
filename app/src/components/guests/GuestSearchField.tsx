import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../forms/TextField';

/** A key redraws only this field. The list follows once the letter has been painted. */
export function GuestSearchField({ search, onSearch }: { search: string; onSearch: (search: string) => void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const settle = useEffectEvent((text: string) => {
    onSearch(text);
    setTyped((newest) => (newest === text ? null : newest));
  });
  useEffect(() => {
    if (typed === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => settle(typed))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [typed]);
  return <SearchField label={t('guestFilter.search')} value={typed ?? search} onChangeText={setTyped} />;
}
