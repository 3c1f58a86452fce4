import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../adapters/adapters';
import { useHardwareBack } from '../lib/useHardwareBack';
import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { useColumnMargin } from './ContentColumn';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

const MAXIMUM_HEIGHT_FRACTION = 0.88;

export const IsInsideSheetContext = createContext(false);

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  // The sheet's Close button serves screen readers.
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

function PlainScope({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content. The content is outside the screen's contexts. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const columnMargin = useColumnMargin();
  const { FocusScope = PlainScope } = useAdapters();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);

  useHardwareBack(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      isPresentedRef.current = true;
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      // dismiss() on a sheet that is not presented would block its next present().
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    if (isOpen) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      style={{ marginHorizontal: columnMargin }}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height * MAXIMUM_HEIGHT_FRACTION}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <FocusScope isActive={isOpen} onEscape={onClose}>
          <View
            role="dialog"
            aria-label={title}
            aria-modal={isOpen}
            aria-hidden={!isOpen}
            style={[
              styles.content,
              !isOpen && styles.closing,
              { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <Row>
              <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
            </Row>
            <IsInsideSheetContext value>{children}</IsInsideSheetContext>
          </View>
        </FocusScope>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own handle and background announce themselves as sliders, in English.
export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

export function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

const useStyles = createStyles(colors => ({
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.media,
    borderTopRightRadius: radius.media,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  // A second tap during the closing animation must not repeat an action.
  closing: { pointerEvents: 'none' },
  title: { flex: 1 },
}));
