import type { JobCode, ServiceEntryDetail } from '../../api/generated';
import type { GarageVehicle } from '../../store/garage/selectors';
import { getInterval, listJobCodes } from './jobTypes';

const DUE_SOON_FRACTION = 0.1;

export type DueStatus = 'due' | 'dueSoon' | 'ok';

export interface DueJob {
  code: JobCode;
  status: DueStatus;
  dueReading: number;
  /** Negative when overdue. */
  remaining: number;
  /** The used fraction of the interval. Above 1 when overdue. */
  progress: number;
}

export interface ServiceSchedule {
  /** The greatest of the owner's last update and all entries. */
  currentReading: number;
  status: DueStatus | 'noHistory';
  /** The most urgent first. */
  jobs: DueJob[];
  /** Jobs that have an interval but were never logged. They are not due. */
  unrecordedJobCodes: JobCode[];
}

type LogPosition = Pick<ServiceEntryDetail, 'date' | 'reading'>;

/** Readings keep one decimal, which also removes the error of binary fractions. */
export function roundReading(reading: number): number {
  return Math.round(reading * 10) / 10;
}

/** Newest first: by date, then by reading. */
export function sortEntries(entries: ServiceEntryDetail[]): ServiceEntryDetail[] {
  return [...entries].sort(
    (first, second) => second.date.localeCompare(first.date) || second.reading - first.reading,
  );
}

/** Finds an entry that is earlier with a greater reading, or later with a smaller one. */
export function findConflictingEntry(
  entries: ServiceEntryDetail[],
  { date, reading }: LogPosition,
): ServiceEntryDetail | undefined {
  return sortEntries(entries).find(
    entry =>
      (entry.date < date && entry.reading > reading) ||
      (entry.date > date && entry.reading < reading),
  );
}

function getDueStatus(remaining: number, interval: number): DueStatus {
  if (remaining <= 0) {
    return 'due';
  }
  return remaining <= interval * DUE_SOON_FRACTION ? 'dueSoon' : 'ok';
}

/** The next-service rule. It depends on neither the order of the entries nor the clock. */
export function getServiceSchedule(vehicle: GarageVehicle): ServiceSchedule {
  const entries = sortEntries(vehicle.entries);
  const currentReading = Math.max(vehicle.reading, ...entries.map(entry => entry.reading));
  const jobs: DueJob[] = [];
  const unrecordedJobCodes: JobCode[] = [];

  for (const code of listJobCodes(vehicle.type)) {
    const interval = getInterval(vehicle, code);
    const lastEntry = entries.find(entry => entry.jobCodes.includes(code));
    if (interval > 0 && lastEntry) {
      const dueReading = roundReading(lastEntry.reading + interval);
      const remaining = roundReading(dueReading - currentReading);
      const status = getDueStatus(remaining, interval);
      jobs.push({ code, status, dueReading, remaining, progress: 1 - remaining / interval });
    } else if (interval > 0) {
      unrecordedJobCodes.push(code);
    }
  }

  jobs.sort((first, second) => second.progress - first.progress);
  const status = entries.length === 0 ? 'noHistory' : (jobs[0]?.status ?? 'ok');
  return { currentReading, status, jobs, unrecordedJobCodes };
}
