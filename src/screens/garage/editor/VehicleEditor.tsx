import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { FormBody } from '../../../components/forms/FormBody';
import { SelectField } from '../../../components/forms/SelectField';
import { FormTextField } from '../../../components/forms/TextField';
import { ModalScreen } from '../../../components/ModalScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { VEHICLE_TYPES, vehicleIcons } from '../../../components/vehicleIcons';
import { parseReading } from '../readingInput';
import { ModelPicker } from './ModelPicker';
import {
  type ModelChoice,
  toVehicleFields,
  toVehicleForm,
  type VehicleFields,
  VehicleForm,
} from './VehicleForm';

const METERS = ['km', 'hours'] as const;
const MARK_DIRTY = { shouldDirty: true };

interface VehicleEditorProps {
  initialFields: VehicleFields;
  isNew?: boolean;
  /** The log's readings are in the current unit. */
  isMeterLocked?: boolean;
  onSave: (fields: VehicleFields, reading: number) => void;
}

export function VehicleEditor({
  initialFields,
  isNew,
  isMeterLocked,
  onSave,
}: VehicleEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm<VehicleForm>({
    resolver: classValidatorResolver(VehicleForm),
    defaultValues: toVehicleForm(initialFields),
    mode: 'onTouched',
  });
  const [modelId, modelName, type, meter] = useWatch({
    control,
    name: ['modelId', 'modelName', 'type', 'meter'],
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  function selectModel(model: ModelChoice): void {
    setValue('modelId', model.modelId, MARK_DIRTY);
    setValue('modelName', model.modelName, MARK_DIRTY);
    setValue('type', model.type, MARK_DIRTY);
    if (!isMeterLocked) {
      setValue('meter', model.meter, MARK_DIRTY);
    }
    setIsPickerOpen(false);
  }

  function saveVehicle(values: VehicleForm): void {
    markSaved();
    onSave(toVehicleFields(values), parseReading(values.reading) ?? 0);
  }

  return (
    <>
      <AppBar
        title={t(isNew ? 'garage.editor.newTitle' : 'garage.editor.editTitle')}
        onBack={navigation.goBack}
      />
      <FormBody footer={<Button label={t('common.save')} onPress={handleSubmit(saveVehicle)} />}>
        <SelectField
          label={t('garage.editor.model')}
          valueText={modelId ? modelName : t('garage.editor.otherModel')}
          onPress={() => setIsPickerOpen(true)}
        />
        {!modelId && (
          <>
            <FormTextField
              control={control}
              name="modelName"
              label={t('garage.editor.modelName')}
              autoCapitalize="words"
            />
            <Field label={t('garage.editor.type')}>
              <ChipGroup>
                {VEHICLE_TYPES.map(option => (
                  <Chip
                    key={option}
                    role="radio"
                    label={t(`common.vehicleTypes.${option}`)}
                    icon={vehicleIcons[option]}
                    isSelected={option === type}
                    onPress={() => setValue('type', option, MARK_DIRTY)}
                  />
                ))}
              </ChipGroup>
            </Field>
          </>
        )}
        <FormTextField
          control={control}
          name="nickname"
          label={t('garage.editor.nickname')}
          placeholder={t('garage.editor.optional')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="year"
          label={t('garage.editor.year')}
          placeholder={t('garage.editor.optional')}
          inputMode="numeric"
        />
        <Field
          label={t('garage.editor.meter')}
          hint={isMeterLocked ? t('garage.errors.meter_locked') : undefined}
        >
          {isMeterLocked ? (
            <Text variant="row">{t(`garage.meters.${meter}`)}</Text>
          ) : (
            <SegmentedControl
              radioGroupLabel={t('garage.editor.meter')}
              options={METERS.map(value => ({ value, label: t(`garage.meters.${value}`) }))}
              value={meter}
              onChange={value => setValue('meter', value, MARK_DIRTY)}
            />
          )}
        </Field>
        {isNew && (
          <FormTextField
            control={control}
            name="reading"
            label={t('garage.reading.current')}
            placeholder="0"
            suffix={t(`garage.units.${meter}`)}
            inputMode="decimal"
          />
        )}
      </FormBody>
      {isPickerOpen && (
        <ModalScreen title={t('garage.editor.model')} onClose={() => setIsPickerOpen(false)}>
          <ModelPicker onSelect={selectModel} />
        </ModalScreen>
      )}
    </>
  );
}
