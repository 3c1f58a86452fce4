import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../store/hooks';
import { useColors } from '../theme/theme';
import { radius, spacing, type Tone, tones } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  text: string;
  icon: IconComponent;
  tone?: Tone;
}

export function Notice({ text, icon, tone = 'warning' }: NoticeProps): ReactElement {
  const colors = useColors();
  return (
    <Row role="status" style={[styles.notice, { backgroundColor: colors[tones[tone].background] }]}>
      <Icon icon={icon} color={tones[tone].text} size={18} />
      <Text variant="control" color={tones[tone].text} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

/** Tells the user that a screen shows its saved copy. Renders nothing while online. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice icon={CloudOff} text={t('common.offlineNotice')} />;
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 10, paddingHorizontal: spacing.md, borderRadius: radius.input },
  text: { flex: 1 },
});
