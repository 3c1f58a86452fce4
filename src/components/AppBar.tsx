import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { Title } from './Title';

export function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onPress} />;
}

interface AppBarProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function AppBar({ title, subtitle, onBack, children }: AppBarProps): ReactElement {
  return (
    <Row hasGutter style={styles.bar}>
      {onBack && <BackButton onPress={onBack} />}
      <View style={[styles.titles, onBack && styles.afterBackButton]}>
        <Title variant={onBack ? 'heading' : 'title'} numberOfLines={onBack ? 1 : 2}>
          {title}
        </Title>
        {Boolean(subtitle) && (
          <Text variant="metadata" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 72, paddingVertical: spacing.md },
  titles: { flex: 1, gap: 2 },
  afterBackButton: { marginLeft: spacing.xs },
});
