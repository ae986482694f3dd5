import { usePreventRemove } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';
import { contactsSource, type ListSource } from '../../api/import';
import { readAddressBook, type PhoneContact } from '../../services/addressBook';
import { palette } from '../../theme/tokens';
import { SearchField } from '../forms/TextField';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { EmptyState, Loaded } from '../ui/States';
import { ListCell } from '../ui/ListCell';
import { Txt } from '../ui/Txt';

interface Props {
  picked: ReadonlySet<string>;
  onPick: (ids: ReadonlySet<string>) => void;
  onBack: () => void;
  onSource: (source: ListSource) => void;
}

function PickableContact({
  contact,
  picked,
  onPress,
}: {
  contact: PhoneContact;
  picked: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={picked}
      onPress={onPress}
      className="mb-2 min-h-16 flex-row items-center gap-3 rounded-card border border-line bg-surface px-4 py-2 active:bg-gulalTint"
    >
      <View className="flex-1">
        <Txt variant="strong">{contact.name}</Txt>
        {contact.phones.length > 0 && <Txt variant="secondary">{contact.phones[0]}</Txt>}
      </View>
      <Icon
        name={picked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={picked ? palette.sindoor : palette.field}
      />
    </Pressable>
  );
}

/** Only the contacts that are picked leave the phone. */
export function ContactsStep({ picked, onPick, onBack, onSource }: Props) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  // Android's permission dialog takes the focus from the app, so asking again on focus would never end.
  const book = useQuery({
    queryKey: ['addressBook'],
    queryFn: readAddressBook,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
  usePreventRemove(true, onBack);

  const chosen = book.data?.filter(({ id }) => picked.has(id)) ?? [];
  const sought = search.trim().toLowerCase();
  const toggle = (id: string) => {
    const next = new Set(picked);
    if (!next.delete(id)) next.add(id);
    onPick(next);
  };

  return (
    <Screen
      list
      title={t('import.contacts')}
      footer={
        <Button
          label={t('import.previewContacts', { count: chosen.length })}
          disabled={chosen.length === 0}
          onPress={() => onSource(contactsSource(t('import.phoneContacts'), chosen))}
        />
      }
    >
      <Loaded query={book}>
        {(contacts) =>
          contacts ? (
            <>
              <View className="px-5 pb-3">
                <SearchField label={t('import.searchContacts')} value={search} onChangeText={setSearch} />
              </View>
              <FlashList
                CellRendererComponent={ListCell}
                data={contacts.filter(({ name }) => name.toLowerCase().includes(sought))}
                extraData={picked}
                keyExtractor={({ id }) => id}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ paddingHorizontal: 20 }}
                ListEmptyComponent={<EmptyState icon="people-outline" message={t('import.noContacts')} />}
                renderItem={({ item }) => (
                  <PickableContact contact={item} picked={picked.has(item.id)} onPress={() => toggle(item.id)} />
                )}
              />
            </>
          ) : (
            <View className="px-5">
              <EmptyState
                icon="lock-closed-outline"
                message={t('import.contactsRefused')}
                action={{ label: t('import.openSettings'), onPress: () => Linking.openSettings() }}
              />
              <Button compact kind="text" label={t('common.retry')} onPress={() => book.refetch()} />
            </View>
          )
        }
      </Loaded>
    </Screen>
  );
}
