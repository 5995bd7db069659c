import { Camera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shrinkPhoto } from '#src/services/media/shrinkPhoto.js';
import { Button, Notice } from '#src/shared/components/index.js';
import { accents, colors, corners } from '#src/shared/theme/index.js';
import { useCapture } from './useCapture.js';

const fromGallery = async () => (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];

export function PhotoCapture({ onCapture }) {
  const { t } = useTranslation();
  const view = useRef(null);
  const [camera, setCamera] = useState('asking');
  const { capture, busy, failure } = useCapture(onCapture);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setCamera(granted ? 'starting' : 'off'),
      () => setCamera('off'),
    );
  }, []);

  const captureFrom = (source) =>
    capture(async () => {
      const photo = await source();
      return photo && shrinkPhoto(photo);
    });

  return (
    <>
      {failure && <Notice tone="bad" text={failure} />}
      {camera === 'off' ? (
        <Notice tone="caution" text={t('meals.photo.noCamera')} />
      ) : (
        <>
          <View style={styles.frame} aria-hidden>
            {camera !== 'asking' && (
              <CameraView
                ref={view}
                facing="back"
                style={StyleSheet.absoluteFill}
                onCameraReady={() => setCamera((now) => (now === 'off' ? now : 'ready'))}
                onMountError={() => setCamera('off')}
              />
            )}
          </View>
          <Button
            icon="camera"
            accent={accents.calories}
            label={t('meals.photo.take')}
            busy={busy}
            disabled={camera !== 'ready'}
            onPress={() => captureFrom(() => view.current.takePictureAsync())}
          />
        </>
      )}
      <Button
        kind="secondary"
        icon="picture"
        label={t('meals.photo.pick')}
        disabled={busy}
        onPress={() => captureFrom(fromGallery)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: corners.card, overflow: 'hidden', backgroundColor: colors.ground },
});
