import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface StatCardProps {
  stats: { label: string; value: string | ReactElement }[];
  /** Shown below the figures. */
  children?: ReactNode;
}

export function StatCard({ stats, children }: StatCardProps): ReactElement {
  return (
    <Card isPadded>
      <Row isTopAligned isWrapping gap="md">
        {stats.map(({ label, value }) => (
          <Stack key={label} gap="xs" style={styles.stat}>
            <Text variant="metadata" style={styles.label}>
              {label}
            </Text>
            {typeof value === 'string' ? <Text variant="cardTitle">{value}</Text> : value}
          </Stack>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  label: { textTransform: 'uppercase' },
});
