import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { CameraView, PermissionStatus, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { loadQrDecoder, openCameraSettings } from '../../services/qrCamera';
import { EmptyState, LoadingState } from '../ui/States';

interface Props {
  /** Called for every frame that shows a QR: see `useScanOnce`. */
  onSighting: (text: string) => void;
}

const watchAppFocus = (onChange: () => void) => focusManager.subscribe(onChange);

function Viewfinder({ onSighting }: Props) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [cameraFailed, setCameraFailed] = useState(false);
  const decoder = useQuery({
    queryKey: ['qr-decoder'],
    queryFn: () => loadQrDecoder().then(() => true),
    staleTime: 'static',
  });

  if (cameraFailed || decoder.isError) {
    const retry = () => (cameraFailed ? setCameraFailed(false) : decoder.refetch());
    return (
      <EmptyState
        icon="camera-outline"
        message={t('scanner.failed')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (!decoder.data) return <LoadingState />;
  return (
    <View
      role="img"
      aria-label={t('scanner.viewfinder')}
      className="overflow-hidden rounded-hero bg-ink"
      style={{ height: height * 0.38 }}
    >
      <CameraView
        style={{ flex: 1 }}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onSighting(data)}
        onMountError={() => setCameraFailed(true)}
      />
    </View>
  );
}

/** The camera, or what it still needs. It runs only while its screen is in front. */
export function QrScanner(props: Props) {
  const { t } = useTranslation();
  const isAppInFront = useSyncExternalStore(watchAppFocus, () => focusManager.isFocused());
  const isInFront = useIsFocused() && isAppInFront;
  const [permission, askPermission, readPermission] = useCameraPermissions({ get: false });
  const granted = permission?.granted;

  // It may have been allowed in the settings meanwhile. A browser that can't tell is simply asked.
  useEffect(() => {
    if (isInFront && !granted) readPermission().catch(askPermission);
  }, [askPermission, granted, isInFront, readPermission]);

  if (!permission) return <LoadingState />;
  if (granted) return isInFront && <Viewfinder {...props} />;
  if (permission.status === PermissionStatus.UNDETERMINED) {
    const action = { label: t('scanner.allow'), onPress: askPermission };
    return <EmptyState icon="camera-outline" message={t('scanner.why')} action={action} />;
  }
  const [message, action] = openCameraSettings
    ? [t('scanner.refused'), { label: t('scanner.openSettings'), onPress: openCameraSettings }]
    : [t('scanner.refusedInBrowser'), { label: t('common.retry'), onPress: askPermission }];
  return <EmptyState icon="camera-outline" message={message} action={action} />;
}
