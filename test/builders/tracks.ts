import { KARELIA } from './users';

export function buildTrack(overrides = {}) {
  return {
    id: 'track-1',
    title: 'Ладожский круг',
    regionId: KARELIA.id,
    vehicleTypes: ['atv'],
    lengthKm: 84.2,
    climbMeters: 1140,
    outline: 'M0 100L100 0',
    status: 'approved',
    rejectionReason: '',
    createdAt: '2026-10-03T09:00:00Z',
    authorId: 'author-1',
    author: { id: 'author-1', name: 'Andrey Volkov', avatarUrl: null },
    description: '',
    fileUrl: '/tracks/track-1/file',
    pointCount: 2,
    waypointCount: 0,
    downloadCount: 0,
    preview: [
      [
        { lat: 61, lng: 30 },
        { lat: 61.5, lng: 31 },
      ],
    ],
    elevationProfile: [10, 60],
    waypoints: [],
    canEdit: false,
    ...overrides,
  };
}
