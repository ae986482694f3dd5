import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@wedding/contract/limits';
import { Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';
import { Txt } from '../ui/Txt';

interface Props {
  value: number;
  partySizeMax: number;
  onChange: (headcount: number) => void;
  /** A line under the question. */
  children: ReactNode;
}

/** It runs past the party size, so that a guest who wants to bring more is told why they can't. */
export function Headcount({ value, partySizeMax, onChange, children }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full shrink grow basis-[6.5rem]">
          <Txt variant="label">{t('rsvp.howMany')}</Txt>
          {children}
        </View>
        <Stepper label={t('rsvp.people')} value={value} min={1} max={limits.partySize} onChange={onChange} />
      </View>
      {value > partySizeMax && <Notice message={t('rsvp.tooMany', { limit: partySizeMax })} />}
    </>
  );
}
