import type { ClubDetail } from '../../src/api/generated';
import { KARELIA } from './users';

/** A closed club, as an outsider sees it. */
export function buildClub(overrides: Partial<ClubDetail> = {}): ClubDetail {
  return {
    id: 'club-1',
    name: 'Forest ATV',
    description: 'Quad riders of the isthmus',
    regionId: KARELIA.id,
    photoUrl: null,
    isClosed: true,
    memberCount: 86,
    membershipStatus: null,
    role: null,
    canJoin: true,
    unreadCount: 0,
    adminIds: [],
    note: null,
    reapplyAt: null,
    requestCount: 0,
    canViewContent: false,
    canManage: false,
    ...overrides,
  };
}

export function buildOwnedClub(): ClubDetail {
  return buildClub({
    membershipStatus: 'member',
    role: 'owner',
    canJoin: false,
    canViewContent: true,
    canManage: true,
  });
}
