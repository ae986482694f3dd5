import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pickLanguage, useLanguage } from '../../i18n';
import { palette, shadows } from '../../theme/tokens';
import { MandapScene } from '../art/MandapScene';
import { Wordmark } from '../layout/Wordmark';
import { RoundButton } from '../ui/RoundButton';
import { Txt } from '../ui/Txt';

function LanguagePill() {
  const { t } = useTranslation();
  const other = useLanguage() === 'en' ? 'hi' : 'en';
  return (
    <Pressable
      role="button"
      onPress={() => pickLanguage(other)}
      className="ml-auto min-h-11 justify-center rounded-full bg-surface px-4 active:bg-gulalTint"
    >
      <Txt variant="label" tone={other === 'en' ? 'accent' : 'ink'}>
        {t('languages.en')} ·{' '}
        <Txt variant="label" tone={other === 'hi' ? 'accent' : 'ink'}>
          {t('languages.hi')}
        </Txt>
      </Txt>
    </Pressable>
  );
}

/** Artwork and wordmark over a white panel. The artwork gives way first to a keyboard or large text. */
export function EntryShell({ title, tagline, children }: { title: string; tagline?: string; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.page }}>
      <ScrollView role="main" keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <View className="grow" style={{ minHeight: insets.top + 150 }}>
          <MandapScene />
          <View className="w-full max-w-column flex-row self-center px-4" style={{ marginTop: insets.top + 96 }}>
            {!tagline && navigation.canGoBack() && (
              <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
            )}
            <LanguagePill />
          </View>
        </View>
        <View className="w-full max-w-column self-center">
          <View className="px-6 pb-6 pt-1">
            <Wordmark large />
            {tagline && <Txt tone="muted">{tagline}</Txt>}
          </View>
          <View
            className="gap-3 rounded-t-panel bg-surface px-6 pt-7"
            style={[shadows.hero, { paddingBottom: insets.bottom + 32 }]}
          >
            <Txt variant="heading" role="heading" aria-level={1}>
              {title}
            </Txt>
            {children}
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
