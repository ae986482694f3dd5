import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { useLanguage } from '../../i18n';
import type { GuestFilter } from '../../store/guestFilter';
import { palette } from '../../theme/tokens';
import { Chip } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';
import { FilterSheet, type FilterProps } from './FilterSheet';
import { GuestSearchField } from './GuestSearchField';
import { filterParts, type FilterPart } from './guestText';

const quickFilters: GuestFilter[] = [
  { side: 'bride' },
  { side: 'groom' },
  { answer: 'noReply' },
  { inviteStatus: 'not_sent' },
];

function ActiveChip({ label, onPress }: { label: string; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('guestFilter.remove', { label })}
      onPress={onPress}
      className="min-h-11 max-w-full flex-row items-center gap-1 rounded-hero bg-sindoor py-1 pl-4 pr-3 active:bg-sindoorDeep"
    >
      <Txt variant="label" tone="light" className="shrink">
        {label}
      </Txt>
      <Icon name="close" size={16} color={palette.surface} />
    </Pressable>
  );
}

/** Search, the sheet of all filters, and chips: quick ones that scroll, and under them any other that is on. */
export function FilterBar(props: FilterProps) {
  const { filter, events, onChange } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [sheetOpen, setSheetOpen] = useState(false);

  const quick = quickFilters.flatMap((choice) =>
    filterParts(choice, events, language).map((part) => ({
      ...part,
      choice,
      on: filter[part.key] === choice[part.key],
    })),
  );
  const active = filterParts(filter, events, language);
  const others = active.filter(({ key }) => !quick.some((chip) => chip.on && chip.key === key));
  const turnOff = (key: FilterPart['key']) => onChange({ ...filter, [key]: undefined });
  const openSheet = () => {
    Keyboard.dismiss();
    setSheetOpen(true);
  };

  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <GuestSearchField search={filter.search ?? ''} onSearch={(search) => onChange({ ...filter, search })} />
        </View>
        <RoundButton icon="options-outline" label={t('guestFilter.title')} onPress={openSheet} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-5 grow-0"
        contentContainerClassName="gap-2 px-5"
      >
        <Chip label={t('common.all')} selected={active.length === 0 && !filter.search} onPress={() => onChange({})} />
        {quick.map(({ key, label, choice, on }) => (
          <Chip
            key={label}
            label={label}
            selected={on}
            onPress={() => (on ? turnOff(key) : onChange({ ...filter, ...choice }))}
          />
        ))}
      </ScrollView>
      {others.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {others.map(({ key, label }) => (
            <ActiveChip key={key} label={label} onPress={() => turnOff(key)} />
          ))}
        </View>
      )}
      {sheetOpen && <FilterSheet {...props} onClose={() => setSheetOpen(false)} />}
    </View>
  );
}
