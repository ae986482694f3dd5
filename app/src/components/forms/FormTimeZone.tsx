import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeTimeZone, findTimeZones } from '../../i18n/timeZones';
import { palette } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Modal } from '../ui/Modal';
import { Row } from '../ui/Rows';
import { Txt } from '../ui/Txt';
import type { Bound } from './FormControls';
import { PickerField } from './PickerField';
import { SearchField } from './TextField';

export function FormTimeZone<Values extends FieldValues>({ control, name, ...text }: Bound<Values, string>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [search, setSearch] = useState<string | null>(null);
  const close = () => setSearch(null);

  function zoneRow(zone: string) {
    const { name: title, places } = describeTimeZone(zone);
    return (
      <Row
        key={zone}
        title={title}
        description={places}
        trailing={zone === field.value && <Icon name="checkmark-circle" size={24} color={palette.success} />}
        onPress={() => {
          field.onChange(zone);
          close();
        }}
      />
    );
  }
  const zones = search === null ? [] : findTimeZones(search);

  return (
    <>
      <PickerField
        ref={field.ref}
        icon="globe-outline"
        shown={describeTimeZone(field.value).name}
        placeholder={t('pickers.searchZones')}
        error={fieldState.error?.message}
        onPress={() => setSearch('')}
        {...text}
      />
      {search !== null && (
        <Modal
          title={text.label}
          onClose={close}
          actions={<Button compact kind="text" label={t('common.cancel')} onPress={close} />}
        >
          <SearchField label={t('pickers.searchZones')} value={search} onChangeText={setSearch} />
          <View className="-mx-4 min-h-64">
            {zones.map(zoneRow)}
            {zones.length === 0 && (
              <Txt tone="muted" className="px-4">
                {t('pickers.noZone')}
              </Txt>
            )}
          </View>
        </Modal>
      )}
    </>
  );
}
