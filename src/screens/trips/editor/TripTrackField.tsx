import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import X from 'lucide-react-native/icons/x';
import Route from 'lucide-react-native/icons/route';

import { useGetTrackQuery } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { SelectField } from '../../../components/forms/SelectField';
import { IconButton } from '../../../components/IconButton';
import { TrackMapCard } from '../../tracks/TrackMapCard';
import { TrackPicker } from './TrackPicker';
import { type TripForm, VALIDATE_AT_ONCE } from './TripForm';

export function TripTrackField({ form }: { form: UseFormReturn<TripForm> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'trackId' });
  const track = useGetTrackQuery({ id: field.value ?? '' }, { skip: !field.value }).currentData;
  const [isPicking, setIsPicking] = useState(false);
  const fieldProps = { label: t('tripPlan.track.title'), errorKey: fieldState.error?.message };

  function changeTrack(trackId: string | null): void {
    form.setValue('trackId', trackId, VALIDATE_AT_ONCE);
    setIsPicking(false);
  }

  return (
    <>
      {field.value && track ? (
        <Field {...fieldProps}>
          <TrackMapCard
            track={track}
            onPress={() => setIsPicking(true)}
            action={
              <IconButton
                icon={X}
                variant="secondary"
                label={t('tripPlan.track.remove')}
                onPress={() => changeTrack(null)}
              />
            }
          />
        </Field>
      ) : (
        <SelectField
          {...fieldProps}
          icon={Route}
          valueText={field.value ? t('tripPlan.track.attached') : ''}
          hint={t('tripPlan.track.hint')}
          onPress={() => setIsPicking(true)}
        />
      )}
      {field.value !== null && !track && (
        <Button
          variant="text"
          isSmall
          label={t('tripPlan.track.remove')}
          onPress={() => changeTrack(null)}
        />
      )}
      {isPicking && (
        <TrackPicker
          trip={form.getValues()}
          onSelect={changeTrack}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
