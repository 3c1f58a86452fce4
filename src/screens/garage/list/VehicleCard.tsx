import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter } from '../../../api/generated';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { vehicleIcons } from '../../../components/vehicleIcons';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { formatJobs, formatReading, formatVehicleSubtitle } from '../garageText';
import { ProgressBar } from '../ProgressBar';
import { type DueJob, getServiceSchedule } from '../serviceSchedule';
import { ServiceStatusTag } from '../ServiceStatusTag';

function NextJob({ job, meter }: { job: DueJob; meter: Meter }): ReactElement {
  const { t } = useTranslation();
  const distance = formatReading(Math.abs(job.remaining), meter);
  const direction = job.remaining > 0 ? 'ahead' : 'overdue';
  return (
    <Stack gap="sm">
      <Row isSpread isWrapping>
        <Text variant="caption" color="textSecondary">
          {formatJobs([job.code])}
        </Text>
        <Text variant="label">
          {job.remaining === 0 ? t('garage.due.now') : t(`garage.due.${direction}`, { distance })}
        </Text>
      </Row>
      <ProgressBar progress={job.progress} status={job.status} />
    </Stack>
  );
}

export function VehicleCard({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const navigation = useNavigation();
  const { currentReading, status, jobs } = getServiceSchedule(vehicle);
  return (
    <Card isPadded onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}>
      <Row gap="md">
        <IconTile icon={vehicleIcons[vehicle.type]} size={52} />
        <Stack gap="xs" isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {vehicle.name}
          </Text>
          <Text variant="metadata" numberOfLines={2}>
            {formatVehicleSubtitle(vehicle)}
          </Text>
        </Stack>
      </Row>
      <Row isSpread isWrapping>
        <Text variant="title">{formatReading(currentReading, vehicle.meter)}</Text>
        <ServiceStatusTag status={status} />
      </Row>
      {jobs[0] && <NextJob job={jobs[0]} meter={vehicle.meter} />}
    </Card>
  );
}
