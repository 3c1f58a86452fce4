import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { JobCode } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { sizes, spacing } from '../../../theme/tokens';
import { formatJobs, formatReading } from '../garageText';
import { ProgressBar, STATUS_COLORS } from '../ProgressBar';
import type { DueJob, ServiceSchedule } from '../serviceSchedule';

interface JobRowProps {
  vehicle: GarageVehicle;
  code: JobCode;
  /** Omitted for a job that was never logged. */
  job?: DueJob;
}

function JobRow({ vehicle, code, job }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUrgent = job && job.status !== 'ok';
  return (
    <Touchable
      accessibilityHint={t('garage.vehicle.addService')}
      style={styles.row}
      onPress={() =>
        navigation.navigate('NewServiceEntry', { vehicleId: vehicle.id, jobCodes: [code] })
      }
    >
      <Row isSpread isWrapping>
        <Text variant="row" color={job ? 'textPrimary' : 'textSecondary'}>
          {formatJobs([code])}
        </Text>
        <Text variant="metadata" color={isUrgent ? STATUS_COLORS[job.status] : 'textMuted'}>
          {job
            ? t('garage.due.at', { reading: formatReading(job.dueReading, vehicle.meter) })
            : t('garage.due.noRecord')}
        </Text>
      </Row>
      {job && <ProgressBar progress={job.progress} status={job.status} />}
    </Touchable>
  );
}

interface NextServiceSectionProps {
  vehicle: GarageVehicle;
  schedule: ServiceSchedule;
}

export function NextServiceSection({ vehicle, schedule }: NextServiceSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { jobs, unrecordedJobCodes } = schedule;
  return (
    <>
      <SectionHeader
        title={t('garage.vehicle.nextService')}
        action={{
          label: t('garage.intervals.title'),
          onPress: () => navigation.navigate('ServiceIntervals', { vehicleId: vehicle.id }),
        }}
      />
      <Card style={styles.card}>
        {jobs.map(job => (
          <JobRow key={job.code} vehicle={vehicle} code={job.code} job={job} />
        ))}
        {unrecordedJobCodes.map(code => (
          <JobRow key={code} vehicle={vehicle} code={code} />
        ))}
        {jobs.length + unrecordedJobCodes.length === 0 && (
          <Text color="textSecondary" style={styles.row}>
            {t('garage.intervals.allOff')}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: {
    minHeight: sizes.hitArea,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
