import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { IconComponent } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useColors } from '../../../theme/theme';

interface ToolRowProps {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
}

export function ToolRow({
  icon,
  onPress,
  isDestructive,
  isLoading,
  ...texts
}: ToolRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ListRow
      {...texts}
      leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      trailing={
        isLoading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
        ) : undefined
      }
      onPress={isLoading ? undefined : onPress}
    />
  );
}
