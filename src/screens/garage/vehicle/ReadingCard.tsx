import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirm } from '../../../components/ConfirmDialog';
import { FormTextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/Sheet';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../lib/numbers';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { queueReadingUpdate } from '../../../store/garage/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { formatReading } from '../garageText';
import { parseReading } from '../readingInput';
import type { ServiceSchedule } from '../serviceSchedule';
import { ServiceStatusTag } from '../ServiceStatusTag';
import { ReadingForm } from './ReadingForm';

interface ReadingCardProps {
  vehicle: GarageVehicle;
  schedule: ServiceSchedule;
}

export function ReadingCard({ vehicle, schedule }: ReadingCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm<ReadingForm>({
    resolver: classValidatorResolver(ReadingForm),
    defaultValues: { reading: '' },
  });
  const { meter } = vehicle;
  const { currentReading, status } = schedule;

  function openSheet(): void {
    form.reset({ reading: formatNumber(currentReading) });
    setIsSheetOpen(true);
  }

  function confirmLowerReading(reading: number): Promise<boolean> {
    const loggedReading = Math.max(0, ...vehicle.entries.map(entry => entry.reading));
    return confirm({
      title: t('garage.reading.lowerTitle'),
      message:
        reading < loggedReading
          ? t('garage.reading.belowLog', { reading: formatReading(loggedReading, meter) })
          : t('garage.reading.belowCurrent', { reading: formatReading(currentReading, meter) }),
      confirmLabel: t('garage.saveAnyway'),
    });
  }

  const saveReading = form.handleSubmit(async values => {
    const reading = parseReading(values.reading)!;
    if (reading >= currentReading || (await confirmLowerReading(reading))) {
      dispatch(queueReadingUpdate(vehicle, reading));
      Keyboard.dismiss();
      setIsSheetOpen(false);
    }
  });

  return (
    <Card isPadded>
      <Row isSpread isWrapping>
        <Stack gap="xs">
          <Text variant="metadata" style={styles.label}>
            {t(`garage.meters.${meter}`)}
          </Text>
          <Text variant="hero">{formatReading(currentReading, meter)}</Text>
        </Stack>
        <Button
          isSmall
          variant="secondary"
          label={t('garage.reading.update')}
          onPress={openSheet}
        />
      </Row>
      {status !== 'ok' && (
        <Row>
          <ServiceStatusTag status={status} />
        </Row>
      )}
      <Sheet
        title={t(`garage.meters.${meter}`)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <FormTextField
          control={form.control}
          name="reading"
          label={t('garage.reading.current')}
          suffix={t(`garage.units.${meter}`)}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={() => saveReading()}
        />
        <Button label={t('common.save')} onPress={saveReading} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ label: { textTransform: 'uppercase' } });
