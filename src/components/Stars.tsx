import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatRating } from '../lib/numbers';
import { sizes } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** An average rating: one star and the figure. */
export function Rating({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('common.rating', { value: formatRating(value) })}
    >
      <Icon icon={Star} color="warningText" size={14} />
      <Text variant="metadata">{formatRating(value)}</Text>
    </Row>
  );
}

/** The stars of one review. */
export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" accessible role="img" aria-label={t('common.stars', { count: value })}>
      {STAR_VALUES.map(star => (
        <Icon key={star} icon={Star} color="warningText" size={14} isFilled={star <= value} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  label: string;
  /** 0 until the user chooses. */
  value: number;
  onChange: (value: number) => void;
}

export function StarInput({ label, value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      {STAR_VALUES.map(star => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t('common.stars', { count: star })}
          onPress={() => onChange(star)}
          style={styles.star}
        >
          <Icon icon={Star} color="warningText" size={30} isFilled={star <= value} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    width: sizes.hitArea,
    height: sizes.hitArea,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
