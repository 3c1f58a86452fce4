import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components/Text';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { formatJobs, formatReading } from '../garageText';
import { parseReading } from '../readingInput';
import { getServiceSchedule } from '../serviceSchedule';
import type { ServiceEntryForm } from './ServiceEntryForm';

interface NextDuePreviewProps {
  control: Control<ServiceEntryForm>;
  /** The vehicle without the entry that is being edited. */
  vehicle: GarageVehicle;
}

/** The first of the ticked jobs that will be due again once the entry is saved. */
export function NextDuePreview({ control, vehicle }: NextDuePreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const [date, readingText, jobCodes] = useWatch({
    control,
    name: ['date', 'reading', 'jobCodes'],
  });
  const reading = parseReading(readingText);
  if (reading === null) {
    return null;
  }
  const entry = { id: '', vehicleId: vehicle.id, date, reading, jobCodes, cost: 0, note: '' };
  const { jobs } = getServiceSchedule({ ...vehicle, entries: [...vehicle.entries, entry] });
  const tickedJobs = jobs.filter(job => jobCodes.includes(job.code));
  const dueReading = Math.min(...tickedJobs.map(job => job.dueReading));
  const nextCodes = tickedJobs.filter(job => job.dueReading === dueReading).map(job => job.code);
  return nextCodes.length === 0 ? null : (
    <Text variant="metadata" numberOfLines={2}>
      {t('garage.entry.nextDue', {
        reading: formatReading(dueReading, vehicle.meter),
        jobs: formatJobs(nextCodes),
      })}
    </Text>
  );
}
