import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ServiceEntryDetail } from '../../../api/generated';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { StatCard } from '../../../components/StatCard';
import { formatMoney } from '../../../lib/numbers';
import { spacing } from '../../../theme/tokens';

export function sumCosts(entries: ServiceEntryDetail[]): number {
  return entries.reduce((total, entry) => total + entry.cost, 0);
}

/** The years appear in the order of `entries`. */
export function CostsByYear({ entries }: { entries: ServiceEntryDetail[] }): ReactElement {
  const { t } = useTranslation();
  const years = [...new Set(entries.map(entry => entry.date.slice(0, 4)))];
  return (
    <Stack style={styles.section}>
      <SectionHeader title={t('garage.log.costsByYear')} />
      <StatCard
        stats={years.map(year => ({
          label: year,
          value: formatMoney(sumCosts(entries.filter(entry => entry.date.startsWith(year)))),
        }))}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.md } });
