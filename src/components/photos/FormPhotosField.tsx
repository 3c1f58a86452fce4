import type { ComponentProps, ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { PhotosField } from './PhotosField';

interface FormPhotosFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof PhotosField>,
  'value' | 'onChange' | 'errorKey'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string[]>;
}

/** A `PhotosField` bound to a react-hook-form field. */
export function FormPhotosField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormPhotosFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotosField
      {...props}
      value={field.value}
      onChange={field.onChange}
      errorKey={fieldState.error?.message}
    />
  );
}
