import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '../../adapters/adapters';
import type { Verification } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatPhone } from '../../lib/phones';
import { useHardwareBack } from '../../lib/useHardwareBack';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { AuthLayout } from './AuthLayout';
import { useVerificationPolling } from './useVerificationPolling';

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface CallStepProps {
  phone: string;
  verification: Verification;
  isRestarting: boolean;
  onRestart: () => void;
  onChangeNumber: () => void;
}

export function CallStep({
  phone,
  verification,
  isRestarting,
  onRestart,
  onChangeNumber,
}: CallStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const { externalLinks } = useAdapters();
  const { secondsLeft, isExpired, isOffline, refusal, pollNow } = useVerificationPolling(
    verification.id,
  );
  const hasFailed = isExpired || refusal !== undefined;
  useHardwareBack(true, onChangeNumber);

  return (
    <AuthLayout
      title={t('auth.call.title')}
      footer={
        <Stack gap="xs">
          {hasFailed ? (
            <Button label={t('auth.call.tryAgain')} isLoading={isRestarting} onPress={onRestart} />
          ) : (
            <Button
              icon={Phone}
              label={t('auth.call.call')}
              onPress={() =>
                externalLinks.callPhone(verification.callInNumber).then(pollNow, toast.showError)
              }
            />
          )}
          <Button variant="text" label={t('auth.call.changeNumber')} onPress={onChangeNumber} />
        </Stack>
      }
    >
      <Text color="textSecondary">
        {t('auth.call.instruction', { phone: formatPhone(phone).replace(/ /g, '\u00a0') })}
      </Text>
      {hasFailed ? (
        <Notice
          tone="danger"
          icon={CircleAlert}
          text={refusal ? getErrorMessage(refusal) : t('auth.call.expired')}
        />
      ) : (
        <Card style={styles.numberCard}>
          <Text variant="number" selectable maxFontSizeMultiplier={1.2}>
            {formatPhone(verification.callInNumber)}
          </Text>
          <Row>
            <View style={styles.dot} />
            <Text variant="metadata">
              {t('auth.call.waiting', { time: formatCountdown(secondsLeft) })}
            </Text>
          </Row>
        </Card>
      )}
      {isOffline && <Notice icon={CloudOff} text={t('auth.call.offline')} />}
    </AuthLayout>
  );
}

const useStyles = createStyles(colors => ({
  numberCard: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accentText },
}));
