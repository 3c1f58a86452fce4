import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { createStyles, useColors } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Field, type FieldProps } from '../forms/Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LocalPhotoPreview } from './LocalPhotoPreview';
import { Photo } from './Photo';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoUploads } from './usePhotoUploads';

const MAXIMUM_PHOTO_COUNT = 10;
const TILE_SIZE = 102;

interface PhotosFieldProps extends FieldProps {
  /** The URLs of finished uploads. */
  value: string[];
  onChange: (urls: string[]) => void;
  /** Reports whether a photo is uploading or has failed. A form must not submit meanwhile. */
  onPendingChange?: (isPending: boolean) => void;
  maximumCount?: number;
  isSquare?: boolean;
}

/** Picks, crops and uploads photos, with progress and retry. */
export function PhotosField({
  value,
  onChange,
  onPendingChange,
  maximumCount = MAXIMUM_PHOTO_COUNT,
  isSquare,
  errorKey,
  hint,
  label,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { pickPhotos, isPreparing } = usePhotoPicker();
  const { uploads, addUpload, retryUpload, removeUpload } = usePhotoUploads(url =>
    onChange([...value, url]),
  );
  const freeCount = maximumCount - value.length - uploads.length;
  const isPending = uploads.length > 0;
  const hasFailed = uploads.some(upload => upload.hasFailed);

  const reportPending = useEffectEvent(() => onPendingChange?.(isPending));
  useEffect(() => reportPending(), [isPending]);

  function addPhotos(): void {
    Keyboard.dismiss();
    void pickPhotos(addUpload, { maximumCount: freeCount, isSquare });
  }

  return (
    <Field
      label={label}
      errorKey={hasFailed ? 'photos.uploadFailed' : errorKey}
      hint={value.length > 1 ? t('photos.orderHint') : hint}
    >
      <Row isWrapping>
        {value.map((url, index) => {
          const otherUrls = value.filter(otherUrl => otherUrl !== url);
          return (
            <Tile key={url} number={index + 1} onRemove={() => onChange(otherUrls)}>
              <Photo url={url} />
              {index > 0 && (
                <Touchable
                  aria-label={t('photos.moveToFront', { number: index + 1 })}
                  onPress={() => onChange([url, ...otherUrls])}
                  style={StyleSheet.absoluteFill}
                />
              )}
            </Tile>
          );
        })}
        {uploads.map(({ photo, progress, hasFailed }, index) => (
          <Tile
            key={photo.key}
            number={value.length + index + 1}
            onRemove={() => removeUpload(photo)}
          >
            <LocalPhotoPreview photo={photo} />
            <View style={styles.uploadOverlay}>
              {hasFailed ? (
                <IconButton
                  icon={RotateCw}
                  label={t('photos.retryUpload')}
                  onPress={() => retryUpload(photo)}
                />
              ) : (
                <View role="progressbar" aria-label={t('photos.uploading')}>
                  <Tag tone="overlayLight" label={`${Math.round(progress * 100)}%`} />
                </View>
              )}
            </View>
          </Tile>
        ))}
        {freeCount > 0 && (
          <Touchable
            aria-label={t('photos.add')}
            disabled={isPreparing}
            onPress={addPhotos}
            style={[styles.tile, styles.addTile]}
          >
            {isPreparing ? (
              <ActivityIndicator aria-hidden color={colors.accentText} />
            ) : (
              <Icon icon={ImagePlus} color="accentText" size={24} />
            )}
            <Text variant="tag" color="accentText" isCentered>
              {t('photos.add')}
            </Text>
          </Touchable>
        )}
      </Row>
    </Field>
  );
}

interface TileProps {
  number: number;
  onRemove: () => void;
  children: ReactNode;
}

function Tile({ number, onRemove, children }: TileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      {children}
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.removeIcon}>
          <Icon icon={X} color="overlayLight" size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.input,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  uploadOverlay: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.backdrop,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.hitArea,
    height: sizes.hitArea,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.overlayDark,
  },
}));
