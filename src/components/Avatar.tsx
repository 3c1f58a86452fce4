import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../api/generated';
import { pickByKey } from '../lib/arrays';
import { avatarColors, radius } from '../theme/tokens';
import { Photo } from './photos/Photo';
import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  /** Null for a deleted account. */
  user: UserSummary | null;
  size?: number;
}

export function Avatar({ user, size = 44 }: AvatarProps): ReactElement {
  const backgroundColor = pickByKey(avatarColors, user?.id ?? '');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="section"
        color="overlayDark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(user?.name ?? '?')}
      </Text>
      {user?.avatarUrl && <Photo url={user.avatarUrl} fallback={null} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
