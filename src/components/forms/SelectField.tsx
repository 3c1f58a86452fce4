import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, FieldFrame, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  /** Empty until the user chooses. */
  valueText: string;
  icon?: IconComponent;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet or on another screen. */
export function SelectField({
  valueText,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText || t('common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <FieldFrame hasError={Boolean(fieldProps.errorKey)}>
          <Text
            color={valueText ? 'textPrimary' : 'textMuted'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </Text>
          <Icon icon={icon} size={18} />
        </FieldFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontSize: 16 } });
