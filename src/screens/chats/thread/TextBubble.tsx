import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAdapters } from '../../../adapters/adapters';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useConfig } from '../../../config';
import { createStyles } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { splitLinks } from './links';

// Keeps the end of the last line free for the time, which is positioned over it.
const TIME_SPACER = ` ${'\u00a0'.repeat(5)}`;
const BUBBLE_RADIUS = 18;
const TAIL_RADIUS = 6;

interface TextBubbleProps {
  text: string;
  /** "09:02", or a mark of the same width while the message is unsent. */
  time: string;
  isOwn: boolean;
  author?: string;
  onOpenMenu: () => void;
}

function useOpenLink(): (url: string) => void {
  const { externalLinks } = useAdapters();
  const { webUrl } = useConfig();
  const linkTo = useLinkTo();
  const toast = useToast();
  return url => {
    if (url.startsWith(`${webUrl}/`)) {
      try {
        return linkTo(url.slice(webUrl.length));
      } catch {
        // No screen has this path, so it opens as a page.
      }
    }
    externalLinks.openWebPage(url).catch(toast.showError);
  };
}

export function TextBubble({
  text,
  time,
  isOwn,
  author,
  onOpenMenu,
}: TextBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openLink = useOpenLink();
  return (
    // A button cannot contain links, so assistive technology opens the menu through the time.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.other,
        pressed && styles.pressed,
      ]}
    >
      {author !== undefined && (
        <Text variant="label" color="accentText" numberOfLines={1}>
          {author}
        </Text>
      )}
      <Text color={isOwn ? 'onAccent' : 'textPrimary'}>
        {splitLinks(text).map(({ text: segmentText, url }, index) =>
          url ? (
            <Text
              key={index}
              role="link"
              color={isOwn ? 'onAccent' : 'accentText'}
              style={styles.link}
              onPress={event => {
                event.stopPropagation();
                openLink(url);
              }}
            >
              {segmentText}
            </Text>
          ) : (
            segmentText
          ),
        )}
        <Text variant="metadata">{TIME_SPACER}</Text>
      </Text>
      <Pressable
        role="button"
        aria-label={t('chats.messageActions', { time })}
        onPress={onOpenMenu}
        style={styles.time}
      >
        <Text variant="metadata" color={isOwn ? 'onAccent' : 'textMuted'}>
          {time}
        </Text>
      </Pressable>
    </Pressable>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    maxWidth: '100%',
    minHeight: 44,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: BUBBLE_RADIUS,
  },
  own: { backgroundColor: colors.accent, borderBottomRightRadius: TAIL_RADIUS },
  other: { backgroundColor: colors.surface, borderBottomLeftRadius: TAIL_RADIUS },
  pressed: { opacity: 0.8 },
  link: { textDecorationLine: 'underline' },
  time: { position: 'absolute', right: spacing.md, bottom: 10 },
}));
