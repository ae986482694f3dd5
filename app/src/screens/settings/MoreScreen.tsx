import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHostedWedding } from '../../api/wedding';
import { AccountRows } from '../../components/host/AccountRows';
import { Screen } from '../../components/layout/Screen';
import { LanguageChoice } from '../../components/settings/LanguageChoice';
import { Row, RowGroup, SectionTitle } from '../../components/ui/Rows';
import { useLanguage } from '../../i18n';
import { weddingName } from '../../i18n/scheduleText';

const sections = [
  {
    title: 'wedding',
    rows: [
      ['WeddingDetails', 'heart-outline'],
      ['CardDesign', 'color-palette-outline'],
      ['ExportGuests', 'download-outline'],
      ['CoHosts', 'people-outline'],
    ],
  },
  {
    title: 'celebration',
    rows: [
      ['Announce', 'megaphone-outline'],
      ['HostMoments', 'images-outline'],
      ['Moderation', 'shield-checkmark-outline'],
      ['CirclesAdmin', 'people-circle-outline'],
      ['SongQueue', 'musical-notes-outline'],
      ['Lineup', 'list-outline'],
      ['WishesInbox', 'mail-open-outline'],
    ],
  },
] as const;

export default function MoreScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const language = useLanguage();
  const wedding = useHostedWedding().data;
  return (
    <Screen title={t('tabs.More')} subtitle={wedding && weddingName(wedding, language)}>
      {sections.flatMap(({ title, rows }) => [
        <SectionTitle key={title}>{t(`more.${title}`)}</SectionTitle>,
        <RowGroup key={`${title} rows`}>
          {rows.map(([route, icon]) => (
            <Row
              key={route}
              icon={icon}
              title={t(`more.${route}`)}
              description={t(`more.${route}Hint`)}
              onPress={() => navigate(route)}
            />
          ))}
        </RowGroup>,
      ])}
      <SectionTitle>{t('tabs.Settings')}</SectionTitle>
      <LanguageChoice />
      <RowGroup>
        <Row
          icon="swap-horizontal-outline"
          title={t('more.Weddings')}
          description={t('more.WeddingsHint')}
          onPress={() => navigate('Weddings')}
        />
      </RowGroup>
      <AccountRows />
    </Screen>
  );
}
