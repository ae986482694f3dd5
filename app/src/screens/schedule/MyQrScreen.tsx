import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useGuestView } from '../../api/wedding';
import { Drawing } from '../../components/art/Drawing';
import { Screen } from '../../components/layout/Screen';
import { Loaded } from '../../components/ui/States';
import { Txt } from '../../components/ui/Txt';
import { useLanguage } from '../../i18n';
import { coupleNames } from '../../i18n/names';
import { toran } from '../../theme/ornament';
import { shadows } from '../../theme/tokens';

const garland = toran(350, 4);
const largestCode = 260;
const roomAroundCode = 96;

export default function MyQrScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const size = Math.min(largestCode, useWindowDimensions().width - roomAroundCode);
  return (
    <Screen title={t('myQr.title')} subtitle={t('myQr.subtitle')}>
      <Loaded query={useGuestView()}>
        {({ guest, wedding }) => (
          <View style={shadows.card} className="overflow-hidden rounded-hero border border-line bg-surface">
            <Drawing shapes={garland} box={[350, 92]} style={{ width: '100%', aspectRatio: 350 / 92 }} />
            <View className="items-center px-5 pb-5">
              <Txt variant="heading" tone="accent" className="max-w-full text-center">
                {coupleNames(wedding, language)}
              </Txt>
              <View accessible role="img" aria-label={t('myQr.image', { name: guest.name })} className="py-6">
                <QRCode value={guest.qrToken} size={size} />
              </View>
              <Txt variant="section" className="max-w-full text-center">
                {guest.name}
              </Txt>
              <Txt variant="secondary" className="text-center">
                {t('myQr.party', { count: guest.partySizeMax })}
              </Txt>
            </View>
          </View>
        )}
      </Loaded>
      <Txt variant="secondary" className="text-center">
        {t('myQr.offline')}
      </Txt>
    </Screen>
  );
}
