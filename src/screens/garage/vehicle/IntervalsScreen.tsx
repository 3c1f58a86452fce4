import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { JobCode } from '../../../api/generated';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Card, RowGroup } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/TextField';
import { ListRow } from '../../../components/ListRow';
import { ScrollBody } from '../../../components/ScrollBody';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../lib/numbers';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { queueEdit } from '../../../store/garage/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { formatJobs, formatReading } from '../garageText';
import { getDefaultInterval, getInterval, listJobCodes } from '../jobTypes';
import { parseReading } from '../readingInput';
import { VehicleGate } from '../VehicleGate';
import { IntervalForm } from './IntervalForm';

function IntervalRow({ vehicle, code }: { vehicle: GarageVehicle; code: JobCode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useForm<IntervalForm>({
    resolver: classValidatorResolver(IntervalForm),
    defaultValues: { isEnabled: true, interval: '' },
  });
  const { field: isEnabled } = useController({ control: form.control, name: 'isEnabled' });
  const interval = getInterval(vehicle, code);
  const defaultInterval = getDefaultInterval(vehicle, code);

  function formatInterval(value: number): string {
    return value > 0
      ? t('garage.intervals.every', { interval: formatReading(value, vehicle.meter) })
      : t('garage.intervals.off');
  }

  function openSheet(): void {
    const initialInterval = interval || defaultInterval;
    form.reset({
      isEnabled: interval > 0,
      interval: initialInterval ? formatNumber(initialInterval) : '',
    });
    setIsSheetOpen(true);
  }

  function saveInterval(value: number): void {
    if (value !== interval) {
      const changes = { intervals: { [code]: value === defaultInterval ? null : value } };
      dispatch(queueEdit({ type: 'updateVehicle', id: vehicle.id, changes }, vehicle.name));
    }
    Keyboard.dismiss();
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow title={formatJobs([code])} subtitle={formatInterval(interval)} onPress={openSheet} />
      <Sheet title={formatJobs([code])} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Card>
          <SwitchRow
            title={t('garage.intervals.track')}
            isOn={isEnabled.value}
            onChange={isEnabled.onChange}
          />
        </Card>
        {isEnabled.value && (
          <FormTextField
            control={form.control}
            name="interval"
            label={t('garage.intervals.interval')}
            suffix={t(`garage.units.${vehicle.meter}`)}
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
        <Button
          label={t('common.save')}
          onPress={form.handleSubmit(values =>
            saveInterval(values.isEnabled ? parseReading(values.interval)! : 0),
          )}
        />
        {defaultInterval > 0 && interval !== defaultInterval && (
          <Button
            isSmall
            variant="text"
            label={t('garage.intervals.restore', {
              interval: formatReading(defaultInterval, vehicle.meter),
            })}
            onPress={() => saveInterval(defaultInterval)}
          />
        )}
      </Sheet>
    </>
  );
}

export function IntervalsScreen({ route }: StaticScreenProps<{ vehicleId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {vehicle => (
        <>
          <AppBar
            title={t('garage.intervals.title')}
            subtitle={vehicle.name}
            onBack={navigation.goBack}
          />
          <ScrollBody>
            <Text color="textSecondary">{t('garage.intervals.explanation')}</Text>
            <RowGroup>
              {listJobCodes(vehicle.type).map(code => (
                <IntervalRow key={code} vehicle={vehicle} code={code} />
              ))}
            </RowGroup>
          </ScrollBody>
        </>
      )}
    </VehicleGate>
  );
}
