import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useState } from 'react';
import { createRoot } from 'react-dom/client';
import Cropper, { type Point } from 'react-easy-crop';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { CropOptions, Size } from '../../../src/adapters/photos';
import { BottomBar } from '../../../src/components/BottomBar';
import { Button } from '../../../src/components/Button';
import { Chip, ChipRow } from '../../../src/components/Chip';
import { IconButton } from '../../../src/components/IconButton';
import { ModalScreen } from '../../../src/components/ModalScreen';
import { Row } from '../../../src/components/Stack';
import { ThemeContext } from '../../../src/theme/theme';
import { spacing } from '../../../src/theme/tokens';
import type { Rectangle } from './images';

const ASPECT_RATIOS = { '1:1': 1, '4:3': 4 / 3, '3:4': 3 / 4, '16:9': 16 / 9 };
const MAXIMUM_ZOOM = 4;
const ZOOM_STEP = 0.5;

interface CropRequest extends CropOptions {
  previewUri: string;
  sourceSize: Size;
}

/** The cropper's own size is rounded to screen pixels and would trim an uncropped photo. */
function getSourceArea(source: Size, aspect: number, zoom: number, percent: Point): Rectangle {
  const width = Math.min(source.width, source.height * aspect) / zoom;
  const height = width / aspect;
  return {
    x: Math.min((percent.x / 100) * source.width, source.width - width),
    y: Math.min((percent.y / 100) * source.height, source.height - height),
    width,
    height,
  };
}

function CropFrame({
  previewUri,
  sourceSize,
  isSquare,
  onFinish,
}: CropRequest & { onFinish: (area: Rectangle | null) => void }): ReactElement {
  const { t } = useTranslation();
  const ratios = {
    [t('photos.crop.original')]: sourceSize.width / sourceSize.height,
    ...ASPECT_RATIOS,
  };
  const [ratioName, setRatioName] = useState(isSquare ? '1:1' : t('photos.crop.original'));
  const [offset, setOffset] = useState({ x: 0, y: 0 });
  const [originPercent, setOriginPercent] = useState({ x: 0, y: 0 });
  const [zoom, setZoom] = useState(1);
  const aspect = ratios[ratioName as keyof typeof ratios] ?? 1;

  return (
    <ModalScreen
      title={t('photos.crop.title')}
      subtitle={t('photos.crop.hint')}
      onClose={() => onFinish(null)}
    >
      <View style={styles.cropper}>
        <Cropper
          image={previewUri}
          crop={offset}
          zoom={zoom}
          maxZoom={MAXIMUM_ZOOM}
          aspect={aspect}
          cropperProps={{ role: 'group', 'aria-label': t('photos.crop.frame') }}
          onCropChange={setOffset}
          onZoomChange={setZoom}
          onCropAreaChange={setOriginPercent}
        />
      </View>
      {!isSquare && (
        <View style={styles.ratios}>
          <ChipRow>
            {Object.keys(ratios).map(name => (
              <Chip
                key={name}
                role="radio"
                label={name}
                isSelected={name === ratioName}
                onPress={() => setRatioName(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <BottomBar>
        <Row>
          <IconButton
            icon={ZoomOut}
            label={t('photos.zoomOut')}
            variant="secondary"
            isDisabled={zoom <= 1}
            onPress={() => setZoom(Math.max(zoom - ZOOM_STEP, 1))}
          />
          <IconButton
            icon={ZoomIn}
            label={t('photos.zoomIn')}
            variant="secondary"
            isDisabled={zoom >= MAXIMUM_ZOOM}
            onPress={() => setZoom(Math.min(zoom + ZOOM_STEP, MAXIMUM_ZOOM))}
          />
          <Button
            label={t('photos.crop.confirm')}
            onPress={() => onFinish(getSourceArea(sourceSize, aspect, zoom, originPercent))}
            style={styles.confirm}
          />
        </Row>
      </BottomBar>
    </ModalScreen>
  );
}

/** Shows the frame over the app. Resolves the chosen area in source pixels, or null on cancel. */
export async function openCropFrame(request: CropRequest): Promise<Rectangle | null> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const area = await new Promise<Rectangle | null>(resolve =>
    root.render(
      // Dark in both themes, like the phones' crop screens.
      <ThemeContext value="dark">
        <SafeAreaProvider>
          <CropFrame {...request} onFinish={resolve} />
        </SafeAreaProvider>
      </ThemeContext>,
    ),
  );
  root.unmount();
  container.remove();
  return area;
}

const styles = StyleSheet.create({
  cropper: { flex: 1 },
  ratios: { paddingVertical: spacing.sm },
  confirm: { flex: 1 },
});
