import type { ParseKeys } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** A translation key, as the form's validators produce it. */
  errorKey?: string;
  hint?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  errorKey,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {errorKey ? (
        <Row role="alert" accessible isTopAligned gap="xs">
          <View style={styles.errorIcon}>
            <Icon icon={CircleAlert} color="dangerText" size={14} />
          </View>
          <Text variant="caption" color="dangerText" style={styles.errorText}>
            {t(errorKey as ParseKeys)}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface FieldFrameProps {
  children: ReactNode;
  hasError: boolean;
  isFocused?: boolean;
}

export function FieldFrame({ children, hasError, isFocused }: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: 6 },
  errorIcon: { paddingTop: 2 },
  errorText: { flex: 1 },
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
}));
