import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" isSmall style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 6 },
  title: { flexShrink: 1 },
  // Keeps the full hit area without making the header taller.
  action: { marginVertical: -11 },
});
