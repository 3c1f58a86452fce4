import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAdapters } from '../../../adapters/adapters';
import {
  type DailyForecast,
  useGetTripForecastQuery,
  type WeatherSummary,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatDate, formatDateTime } from '../../../lib/dates';
import { useIsOnline } from '../../../store/hooks';
import { useSavedFallback } from '../../../store/savedTrips/useSavedFallback';
import { useColors } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { formatTemperature } from '../tripText';

const ICONS: Record<WeatherSummary, IconComponent> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  freezing_rain: CloudHail,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
  unknown: Thermometer,
};

/** Loads on its own, so that a slow forecast never delays the rest of the card. */
export function TripForecast({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const toast = useToast();
  const { externalLinks } = useAdapters();
  const isOnline = useIsOnline();
  const serverQuery = useGetTripForecastQuery({ id: tripId }, { refetchOnReconnect: true });
  // A forecast without days means that the source failed, so the saved one is the last known.
  const hasDays = Boolean(serverQuery.currentData?.days.length);
  const query = hasDays ? serverQuery : { ...serverQuery, currentData: undefined };
  const {
    currentData: forecast,
    isFetching,
    fulfilledTimeStamp,
  } = useSavedFallback(query, tripId, 'forecast');
  const isCurrent = isOnline && !serverQuery.isError && (hasDays || isFetching);
  if (!forecast && isFetching) {
    return (
      <Card style={styles.placeholder}>
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
      </Card>
    );
  }
  if (!forecast?.days.length) {
    return <Notice icon={CloudOff} tone="neutral" text={t('trips.forecast.unavailable')} />;
  }
  const { days, attribution } = forecast;
  return (
    <Stack gap="xs">
      <Row isWrapping>
        {days.map(day => (
          <ForecastDay key={day.date} day={day} />
        ))}
      </Row>
      {!isCurrent && fulfilledTimeStamp !== undefined && (
        <Text variant="metadata" isCentered>
          {t('tripPlan.saved.forecast', { time: formatDateTime(fulfilledTimeStamp) })}
        </Text>
      )}
      {attribution && (
        <Button
          variant="text"
          isSmall
          label={t('trips.forecast.attribution', { name: attribution.name })}
          onPress={() => externalLinks.openWebPage(attribution.url).catch(toast.showError)}
        />
      )}
    </Stack>
  );
}

function ForecastDay({ day }: { day: DailyForecast }): ReactElement {
  const { t } = useTranslation();
  const [high, low] = [formatTemperature(day.tempMax), formatTemperature(day.tempMin)];
  const label = t('trips.forecast.day', {
    date: formatDate(day.date, 'd MMMM'),
    summary: t(`trips.forecast.summaries.${day.summary}`),
    high,
    low,
  });
  return (
    <Card style={styles.day}>
      <Stack gap="xs" accessible role="img" aria-label={label} style={styles.dayContent}>
        <Text variant="overline" color="textMuted">
          {formatDate(day.date, t('trips.forecast.datePattern'))}
        </Text>
        <Icon icon={ICONS[day.summary]} color="textSecondary" size={24} />
        <Text variant="row">
          {high} <Text color="textMuted">{low}</Text>
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { height: 94, justifyContent: 'center' },
  day: { flexGrow: 1, flexBasis: '28%' },
  dayContent: { alignItems: 'center', paddingVertical: spacing.md },
});
