import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../../api/usePagedList';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { ModalScreen } from '../../../components/ModalScreen';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { ToastProvider } from '../../../components/Toast';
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
  return (
    <ModalScreen
      title={t(isUploading ? 'tracks.upload.title' : 'tripPlan.track.title')}
      onClose={isUploading ? () => setIsUploading(false) : onClose}
    >
      {/* A modal covers the app's own toasts. */}
      <ToastProvider>
        {isUploading ? (
          <TrackUploadForm
            defaultValues={{ regionId: trip.regionId, vehicleTypes: trip.vehicleTypes }}
            onUploaded={track => onSelect(track.id)}
          />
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
