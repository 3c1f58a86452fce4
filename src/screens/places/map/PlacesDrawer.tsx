import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SheetBackground, SheetHandle } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

export const DRAWER_HEADER_HEIGHT = 68;
export const DrawerIndex = { collapsed: 0, half: 1, expanded: 2 } as const;

// The sheet passes no props of ours to its handle component.
const HeaderContext = createContext({ title: '', index: 0 });

function DrawerHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapToIndex } = useBottomSheet();
  const { title, index } = useContext(HeaderContext);
  const isExpanded = index === DrawerIndex.expanded;
  return (
    <View style={styles.header}>
      <SheetHandle />
      <Row gap="xs" style={styles.titleRow}>
        <Text role="heading" variant="section" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Button
          variant="text"
          isSmall
          label={t('places.propose')}
          onPress={() => navigation.navigate('ProposePlace')}
        />
        <IconButton
          variant="plain"
          icon={isExpanded ? ChevronDown : ChevronUp}
          label={t(isExpanded ? 'places.showMap' : 'places.expandList')}
          onPress={() => snapToIndex(isExpanded ? DrawerIndex.half : index + 1)}
        />
      </Row>
    </View>
  );
}

interface PlacesDrawerProps {
  title: string;
  /** The drawer's height at each `DrawerIndex`. */
  snapPoints: number[];
  index: number;
  /** Opens the drawer fully, for content that does not fit half of it. */
  isExpansionRequested: boolean;
  onChange: (index: number) => void;
  children: ReactNode;
}

/** A drawer over the map. Its header drags it, and its content scrolls at any height. */
export function PlacesDrawer({
  title,
  snapPoints,
  index: reportedIndex,
  isExpansionRequested,
  onChange,
  children,
}: PlacesDrawerProps): ReactElement {
  // The sheet reports no change for an index that is set before its first layout.
  const index = isExpansionRequested ? DrawerIndex.expanded : reportedIndex;
  const contentHeight = snapPoints[Math.max(index, DrawerIndex.half)] ?? 0;
  return (
    <HeaderContext value={{ title, index }}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        index={isExpansionRequested ? DrawerIndex.expanded : DrawerIndex.half}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        backgroundComponent={SheetBackground}
        handleComponent={DrawerHeader}
        onAnimate={(_, nextIndex) => onChange(nextIndex)}
        onChange={onChange}
      >
        <View style={{ height: contentHeight - DRAWER_HEADER_HEIGHT }}>{children}</View>
      </BottomSheet>
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  header: { height: DRAWER_HEADER_HEIGHT },
  titleRow: { paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  title: { flex: 1 },
});
