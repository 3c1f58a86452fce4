import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../i18n/errorMessages';
import { useRequiredContext } from '../lib/useRequiredContext';
import { createStyles } from '../theme/theme';
import { radius, shadows, spacing } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4_000;

interface Toast {
  /** `icon` defaults to a check mark, which suits the result of the user's own action. */
  showMessage: (text: string, icon?: IconComponent) => void;
  /** Shows the user's text for a rejected request. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toast | null>(null);

export function useToast(): Toast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<{ text: string; icon: IconComponent }>();
  const toast = useMemo<Toast>(
    () => ({
      showMessage: (text, icon = CircleCheck) => setMessage({ text, icon }),
      showError: error => setMessage({ text: getErrorMessage(error), icon: CircleAlert }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={toast}>
      {children}
      {message && (
        <View style={[styles.container, { top: insets.top + spacing.md }]}>
          <View role="alert" accessible style={styles.toast}>
            <Icon icon={message.icon} color="background" />
            <Text variant="control" color="background" style={styles.text}>
              {message.text}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.textPrimary,
    boxShadow: shadows.high,
  },
  text: { flexShrink: 1 },
}));
