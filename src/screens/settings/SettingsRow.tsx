import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useColors } from '../../theme/theme';

interface SettingsRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
}

export function SettingsRow({
  icon,
  onPress,
  isDestructive,
  isLoading,
  ...texts
}: SettingsRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      {...texts}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} size={40} />}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
        ) : undefined
      }
      onPress={isLoading ? undefined : onPress}
    />
  );
}
