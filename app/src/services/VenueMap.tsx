import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { palette } from '../theme/tokens';

const neighbourhood = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

/** A still map with the venue's pin, where the hosts set one. */
export function VenueMap({ event: { latitude, longitude, venue } }: { event: WeddingEvent }) {
  const { t } = useTranslation();
  // Google's map crashes the app when it has no key.
  const canDraw = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;
  if (!canDraw || latitude === null || longitude === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('eventDetail.map', { venue })}
      className="h-40 overflow-hidden rounded-card"
      style={{ pointerEvents: 'none' }}
    >
      <MapView liteMode toolbarEnabled={false} region={{ latitude, longitude, ...neighbourhood }} style={{ flex: 1 }}>
        <Marker coordinate={{ latitude, longitude }} pinColor={palette.sindoor} />
      </MapView>
    </View>
  );
}
