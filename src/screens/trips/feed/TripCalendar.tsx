import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addRefetch } from '../../../api/addRefetch';
import { useGetCalendarDaysQuery } from '../../../api/generated';
import { usePagedList } from '../../../api/usePagedList';
import { MonthGrid } from '../../../components/MonthGrid';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { type CalendarDate, formatDate, getToday } from '../../../lib/dates';
import { TripRow } from '../TripRow';
import type { TripFilters } from './TripFilterBar';

function formatDayTitle(date: CalendarDate): string {
  // Russian weekdays start with a small letter.
  return formatDate(date, 'EEEE, d MMMM').replace(/^./, letter => letter.toUpperCase());
}

/** The month grid above the trips of the selected day, or of the whole month without one. */
export function TripCalendar({ filters }: { filters: TripFilters }): ReactElement {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() => getToday().slice(0, 7));
  const [date, setDate] = useState<CalendarDate | null>(null);
  const daysQuery = useGetCalendarDaysQuery({ ...filters, month });
  const trips = usePagedList('listCalendarTrips', { ...filters, month, date: date ?? undefined });

  function getDots(dotDate: CalendarDate): { count: number; label: string } | undefined {
    const count = daysQuery.currentData?.days.find(day => day.date === dotDate)?.tripCount;
    return count ? { count, label: t('trips.tripCount', { count }) } : undefined;
  }

  return (
    <PagedList
      list={addRefetch(trips, daysQuery.refetch)}
      layout="rows"
      header={
        <>
          <MonthGrid
            month={month}
            onChangeMonth={nextMonth => {
              setMonth(nextMonth);
              setDate(null);
            }}
            selectedDate={date}
            onSelectDate={nextDate => setDate(nextDate === date ? null : nextDate)}
            getDots={getDots}
          />
          <SectionHeader title={date ? formatDayTitle(date) : t('trips.calendar.wholeMonth')} />
        </>
      }
      renderItem={trip => <TripRow trip={trip} />}
      emptyState={
        <EmptyState
          scene={null}
          title={t(date ? 'trips.calendar.emptyDay' : 'trips.calendar.emptyMonth')}
          message={t(date ? 'trips.calendar.emptyDayHint' : 'trips.calendar.emptyMonthHint')}
        />
      }
    />
  );
}
