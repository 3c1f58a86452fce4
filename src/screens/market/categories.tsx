import Cog from 'lucide-react-native/icons/cog';
import Disc from 'lucide-react-native/icons/disc';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingCategory } from '../../api/generated';
import { Chip } from '../../components/Chip';
import { Icon, type IconComponent } from '../../components/Icon';
import { vehicleIcons } from '../../components/vehicleIcons';
import { createStyles } from '../../theme/theme';

const CATEGORY_ICONS: Record<ListingCategory, IconComponent> = {
  vehicle: vehicleIcons.atv,
  parts: Cog,
  tyres: Disc,
  tuning: Zap,
};

const CATEGORIES = Object.keys(CATEGORY_ICONS) as ListingCategory[];

interface CategoryChipsProps {
  value: ListingCategory | undefined;
  role: 'checkbox' | 'radio';
  onPress: (category: ListingCategory) => void;
}

export function CategoryChips({ value, role, onPress }: CategoryChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return CATEGORIES.map(category => (
    <Chip
      key={category}
      role={role}
      label={t(`market.categories.${category}`)}
      isSelected={category === value}
      onPress={() => onPress(category)}
    />
  ));
}

/** Fills its parent in place of a listing's photo. */
export function CategoryPicture({ category }: { category: ListingCategory }): ReactElement {
  return (
    <View aria-hidden style={useStyles().picture}>
      <Icon icon={CATEGORY_ICONS[category]} color="accentText" size={52} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  picture: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
}));
