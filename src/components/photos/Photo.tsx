import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useConfig } from '../../config';
import { useIsOnline } from '../../store/hooks';
import { Icon } from '../Icon';

interface PhotoProps {
  /** As the API returns it. */
  url: string;
  variant?: 'small' | 'full';
  resizeMode?: 'cover' | 'contain';
  /** Shown when the file cannot be loaded. */
  fallback?: ReactNode;
  /** Without a style, the photo fills its parent. */
  style?: StyleProp<ViewStyle>;
}

/** An uploaded photo. It is transparent until loaded, and its parent provides any label. */
export function Photo({
  url,
  variant = 'small',
  resizeMode = 'cover',
  fallback = <Icon icon={ImageOff} color="controlBorder" size={24} />,
  style = StyleSheet.absoluteFill,
}: PhotoProps): ReactElement {
  const uri = `${useConfig().apiUrl}${url}${variant === 'small' ? '?variant=small' : ''}`;
  // A recycled row or a restored connection starts a new attempt.
  const attempt = `${uri} ${useIsOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {failedAttempt === attempt ? (
        fallback
      ) : (
        <Image
          key={uri}
          source={{ uri }}
          resizeMode={resizeMode}
          accessibilityIgnoresInvertColors
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
