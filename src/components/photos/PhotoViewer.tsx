import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext } from '../../theme/theme';
import { darkColors, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  urls: string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Full-screen photos with zoom, shown while it is mounted. */
export function PhotoViewer({ urls, initialIndex = 0, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index];

  function changeIndex(indexChange: number): void {
    if (urls[index + indexChange]) {
      setIndex(index + indexChange);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('photos.photo')}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value="dark">
        {/* On Android a modal is outside the app's own gesture root. */}
        <GestureHandlerRootView style={styles.root}>
          {url && <ZoomablePhoto key={url} url={url} onSwipe={changeIndex} onDismiss={onClose} />}
          <View style={[styles.close, { top: insets.top + spacing.md }]}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {urls.length > 1 && (
            <Row gap="lg" style={[styles.pages, { bottom: insets.bottom + spacing.xl }]}>
              <IconButton
                icon={ChevronLeft}
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => changeIndex(-1)}
              />
              <Tag tone="overlayDark" label={`${index + 1} / ${urls.length}`} />
              <IconButton
                icon={ChevronRight}
                label={t('photos.next')}
                isDisabled={index === urls.length - 1}
                onPress={() => changeIndex(1)}
              />
            </Row>
          )}
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: darkColors.background },
  close: { position: 'absolute', left: spacing.gutter },
  pages: { position: 'absolute', alignSelf: 'center' },
});
