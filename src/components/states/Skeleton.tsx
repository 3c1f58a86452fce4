import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Card, RowGroup } from '../Card';
import { Row, Stack } from '../Stack';

export type SkeletonShape = 'cards' | 'rows' | 'grid' | 'detail';

interface BlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

function Block({ height, width = '100%', borderRadius = radius.input }: BlockProps): ReactElement {
  return (
    <View style={{ height, width, borderRadius, backgroundColor: useColors().surfaceInset }} />
  );
}

function TextLines(): ReactElement {
  return (
    <Stack style={styles.padded}>
      <Block height={12} width="30%" />
      <Block height={18} width="80%" />
      <Block height={12} width="55%" />
      <Block height={24} width="40%" />
    </Stack>
  );
}

function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.padded}>
          <Block height={44} width={44} />
          <Stack gap="sm" isFlexible>
            <Block height={14} width="65%" />
            <Block height={10} width="40%" />
          </Stack>
        </Row>
      ))}
    </RowGroup>
  );
}

function SkeletonCard(): ReactElement {
  return (
    <Card>
      <Block height={124} borderRadius={0} />
      <TextLines />
    </Card>
  );
}

function SkeletonGridRow(): ReactElement {
  return (
    <Row gap="md">
      <Stack isFlexible>
        <SkeletonCard />
      </Stack>
      <Stack isFlexible>
        <SkeletonCard />
      </Stack>
    </Row>
  );
}

const SHAPES: Record<SkeletonShape, ReactElement> = {
  cards: (
    <>
      <SkeletonCard />
      <SkeletonCard />
    </>
  ),
  rows: <SkeletonRows rowCount={5} />,
  grid: (
    <>
      <SkeletonGridRow />
      <SkeletonGridRow />
    </>
  ),
  detail: (
    <>
      <SkeletonCard />
      <SkeletonRows rowCount={3} />
    </>
  ),
};

/** A placeholder in the shape of the content that is loading. */
export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack accessible tabIndex={0} role="progressbar" aria-label={t('common.loading')}>
      {SHAPES[shape]}
    </Stack>
  );
}

const styles = StyleSheet.create({ padded: { padding: spacing.lg } });
