import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmDialog';
import { DateField } from '../../../components/forms/DateField';
import { FormBody } from '../../../components/forms/FormBody';
import { FormTextField } from '../../../components/forms/TextField';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { formatDate, getToday } from '../../../lib/dates';
import { type GarageEdit, getChangedFields } from '../../../store/garage/edits';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { queueEdit } from '../../../store/garage/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { formatReading } from '../garageText';
import { findConflictingEntry, getServiceSchedule } from '../serviceSchedule';
import { JobsField } from './JobsField';
import { NextDuePreview } from './NextDuePreview';
import { type EntryFields, ServiceEntryForm, toEntryFields, toEntryForm } from './ServiceEntryForm';

interface ServiceEntryEditorProps {
  vehicle: GarageVehicle;
  entryId: string;
  isNew: boolean;
  fields: EntryFields;
}

export function ServiceEntryEditor({
  vehicle,
  entryId,
  isNew,
  fields,
}: ServiceEntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  // A sync can change `fields` while the form is open. Only the rider's own changes are sent.
  const [initialFields] = useState(fields);
  const { control, formState, handleSubmit } = useForm<ServiceEntryForm>({
    resolver: classValidatorResolver(ServiceEntryForm),
    defaultValues: toEntryForm(initialFields),
  });
  const date = useController({ control, name: 'date' });
  const jobCodes = useController({ control, name: 'jobCodes' });
  const markSaved = useDiscardGuard(formState.isDirty);
  const otherEntries = vehicle.entries.filter(entry => entry.id !== entryId);
  const { currentReading } = getServiceSchedule(vehicle);

  function closeEditor(edit: GarageEdit | null): void {
    markSaved();
    navigation.goBack();
    if (edit) {
      dispatch(queueEdit(edit, vehicle.name));
    }
  }

  async function confirmReadingOrder(savedFields: EntryFields): Promise<boolean> {
    const isMoved =
      savedFields.date !== initialFields.date || savedFields.reading !== initialFields.reading;
    const conflict = (isNew || isMoved) && findConflictingEntry(otherEntries, savedFields);
    return (
      !conflict ||
      confirm({
        title: t('garage.entry.outOfOrderTitle'),
        message: t('garage.entry.outOfOrderMessage', {
          date: formatDate(conflict.date),
          reading: formatReading(conflict.reading, vehicle.meter),
        }),
        confirmLabel: t('garage.saveAnyway'),
      })
    );
  }

  async function saveEntry(values: ServiceEntryForm): Promise<void> {
    const savedFields = toEntryFields(values);
    if (!(await confirmReadingOrder(savedFields))) {
      return;
    }
    if (isNew) {
      const entry = { ...savedFields, id: entryId, vehicleId: vehicle.id };
      closeEditor({ type: 'createEntry', entry });
    } else {
      const changes = getChangedFields(initialFields, savedFields);
      closeEditor(changes && { type: 'updateEntry', id: entryId, changes });
    }
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('garage.entry.deleteTitle'),
      message: t('garage.entry.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      closeEditor({ type: 'deleteEntry', id: entryId });
    }
  }

  return (
    <>
      <AppBar
        title={t('garage.entry.title')}
        subtitle={`${vehicle.name} · ${formatReading(currentReading, vehicle.meter)}`}
        onBack={navigation.goBack}
      >
        {!isNew && (
          <IconButton icon={Trash} label={t('garage.entry.delete')} onPress={deleteEntry} />
        )}
      </AppBar>
      <FormBody footer={<Button label={t('common.save')} onPress={handleSubmit(saveEntry)} />}>
        <Stack gap="sm">
          <Row isTopAligned>
            <Stack isFlexible>
              <DateField
                label={t('garage.entry.date')}
                value={date.field.value}
                onChange={date.field.onChange}
                maximumDate={getToday()}
                errorKey={date.fieldState.error?.message}
              />
            </Stack>
            <Stack isFlexible>
              <FormTextField
                control={control}
                name="reading"
                label={t('garage.entry.reading')}
                suffix={t(`garage.units.${vehicle.meter}`)}
                inputMode="decimal"
                selectTextOnFocus
              />
            </Stack>
          </Row>
          <JobsField
            vehicleType={vehicle.type}
            value={jobCodes.field.value}
            onChange={jobCodes.field.onChange}
            errorKey={jobCodes.fieldState.error?.message}
          />
          <Row isTopAligned>
            <Stack isFlexible>
              <FormTextField
                control={control}
                name="cost"
                label={t('garage.entry.cost')}
                placeholder="0"
                suffix="₽"
                inputMode="decimal"
              />
            </Stack>
            <Stack isFlexible>
              <FormTextField control={control} name="note" label={t('garage.entry.note')} />
            </Stack>
          </Row>
          <NextDuePreview control={control} vehicle={{ ...vehicle, entries: otherEntries }} />
        </Stack>
      </FormBody>
    </>
  );
}
