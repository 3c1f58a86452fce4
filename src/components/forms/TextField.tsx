import { type ReactElement, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Text } from '../Text';
import { Field, FieldFrame, type FieldProps } from './Field';
import { TextInput } from './TextInput';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** A unit after the value, such as "km". */
  suffix?: string;
  onBlur?: () => void;
}

export function TextField({
  label,
  errorKey,
  hint,
  suffix,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} errorKey={errorKey} hint={hint}>
      <FieldFrame hasError={Boolean(errorKey)} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          {...inputProps}
          style={inputProps.multiline && styles.multiline}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
        />
        {suffix && <Text variant="metadata">{suffix}</Text>}
      </FieldFrame>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'errorKey'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorKey={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 104, textAlignVertical: 'top' } });
