import i18next from 'i18next';

import type { ExportedFile } from '../../../adapters/files';
import { createCsvFile } from '../../../lib/csv';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { formatJobs } from '../garageText';
import { sortEntries } from '../serviceSchedule';

export function createLogFile({ name, meter, entries }: GarageVehicle): ExportedFile {
  const header = [
    i18next.t('garage.entry.date'),
    `${i18next.t('garage.entry.reading')} (${i18next.t(`garage.units.${meter}`)})`,
    i18next.t('garage.entry.jobs'),
    `${i18next.t('garage.entry.cost')} (₽)`,
    i18next.t('garage.entry.note'),
  ];
  const rows = sortEntries(entries).map(entry => [
    entry.date,
    entry.reading,
    formatJobs(entry.jobCodes),
    entry.cost / 100,
    entry.note,
  ]);
  return createCsvFile(i18next.t('garage.log.fileName', { name }), [header, ...rows]);
}
