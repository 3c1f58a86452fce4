import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../../api/usePagedList';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { ConfirmProvider } from '../../../components/ConfirmDialog';
import { ModalScreen } from '../../../components/ModalScreen';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { ToastProvider } from '../../../components/Toast';
import { useDiscardConfirmation } from '../../../components/useDiscardGuard';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { TrackRow } from '../../tracks/TrackRow';
import { TrackUploadForm } from '../../tracks/upload/TrackUploadForm';
import type { TripForm } from './TripForm';

const SCOPES = ['library', 'mine'] as const;

interface TrackPickerProps {
  trip: Pick<TripForm, 'regionId' | 'vehicleTypes'>;
  onSelect: (trackId: string) => void;
  onClose: () => void;
}

/** Chooses a track from the library or the guide's uploads, or uploads a new one. */
export function TrackPicker({ trip, onSelect, onClose }: TrackPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isUploading, setIsUploading] = useState(false);
  const uploadStepRef = useRef<UploadStepHandle>(null);

  async function closeUploadStep(): Promise<void> {
    if (await uploadStepRef.current?.confirmClosing()) {
      setIsUploading(false);
    }
  }

  return (
    <ModalScreen
      title={t(isUploading ? 'tracks.upload.title' : 'tripPlan.track.title')}
      onClose={isUploading ? closeUploadStep : onClose}
    >
      {/* A modal covers the app's own toasts, and iOS shows no dialog from outside it. */}
      <ToastProvider>
        {isUploading ? (
          <ConfirmProvider>
            <UploadStep ref={uploadStepRef} trip={trip} onSelect={onSelect} />
          </ConfirmProvider>
        ) : (
          <>
            <TrackChoices onSelect={onSelect} />
            <BottomBar>
              <Button
                variant="secondary"
                icon={Upload}
                label={t('tripPlan.track.upload')}
                onPress={() => setIsUploading(true)}
              />
            </BottomBar>
          </>
        )}
      </ToastProvider>
    </ModalScreen>
  );
}

interface UploadStepHandle {
  confirmClosing: () => Promise<boolean>;
}

interface UploadStepProps extends Pick<TrackPickerProps, 'trip' | 'onSelect'> {
  ref: Ref<UploadStepHandle>;
}

function UploadStep({ ref, trip, onSelect }: UploadStepProps): ReactElement {
  const confirmDiscard = useDiscardConfirmation();
  const [isDirty, setIsDirty] = useState(false);
  useImperativeHandle(ref, () => ({ confirmClosing: async () => !isDirty || confirmDiscard() }));
  return (
    <TrackUploadForm
      defaultValues={{ regionId: trip.regionId, vehicleTypes: trip.vehicleTypes }}
      onDirtyChange={setIsDirty}
      onUploaded={track => onSelect(track.id)}
    />
  );
}

function TrackChoices({ onSelect }: Pick<TrackPickerProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('library');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const list = usePagedList('listTracks', { scope, query });
  return (
    <Stack gap="sm" isFlexible>
      <Stack gap="sm" hasGutter>
        <SegmentedControl
          options={SCOPES.map(value => ({ value, label: t(`tracks.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
        <SearchField label={t('tracks.search')} value={text} onChange={setText} />
      </Stack>
      <PagedList
        key={scope}
        list={{ ...list, items: list.items?.filter(track => track.status !== 'rejected') }}
        layout="rows"
        renderItem={track => (
          <TrackRow track={track} hasStatus={scope === 'mine'} onPress={({ id }) => onSelect(id)} />
        )}
        emptyState={
          <EmptyState
            title={t(query ? 'common.nothingFound' : `tracks.empty.${scope}.title`)}
            message={t('tripPlan.track.emptyMessage')}
          />
        }
      />
    </Stack>
  );
}
