import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Tag } from '../Tag';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoPagerProps {
  urls: string[];
  /** Width over height, in a card. Without it the pager fills its parent, as in a `DetailHero`. */
  aspectRatio?: number;
  variant?: 'small' | 'full';
}

/** Photos to swipe through. A tap opens the viewer. */
export function PhotoPager(props: PhotoPagerProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { urls, aspectRatio } = props;
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.pager, aspectRatio ? { aspectRatio } : StyleSheet.absoluteFill]}
    >
      {/* A recycled list row must start at the first of its new photos. */}
      <Pages key={urls.join()} {...props} width={width} />
    </View>
  );
}

function Pages({
  urls,
  aspectRatio,
  variant,
  width,
}: PhotoPagerProps & { width: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
          setIndex(Math.round(contentOffset.x / layoutMeasurement.width) || 0)
        }
      >
        {urls.map((url, pageIndex) => (
          <Pressable
            key={url}
            role="button"
            aria-label={t('photos.open', { number: pageIndex + 1, total: urls.length })}
            onPress={() => setViewerIndex(pageIndex)}
            style={[styles.page, { width }]}
          >
            {Math.abs(pageIndex - index) <= 1 && <Photo url={url} variant={variant} />}
          </Pressable>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <View style={[styles.counter, aspectRatio ? styles.atTop : styles.atBottom]}>
          <Tag tone="overlayDark" label={`${index + 1} / ${urls.length}`} />
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  pager: { backgroundColor: colors.surfaceInset },
  page: { height: '100%' },
  counter: { position: 'absolute', right: spacing.lg, pointerEvents: 'none' },
  atTop: { top: spacing.md },
  atBottom: { bottom: spacing.lg },
}));
