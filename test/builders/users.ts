import type { Me, Profile, Region, UserSummary } from '../../src/api/generated';

export const KARELIA: Region = {
  id: 'region-karelia',
  name: 'Karelia',
  nameRu: 'Карелия',
  lat: 61.79,
  lng: 34.36,
  timeZone: 'Europe/Moscow',
};
export const KAMCHATKA: Region = {
  id: 'region-kamchatka',
  name: 'Kamchatka',
  nameRu: 'Камчатка',
  lat: 53.04,
  lng: 158.65,
  timeZone: 'Asia/Kamchatka',
};

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildUserSummary(overrides: Partial<UserSummary> = {}): UserSummary {
  return { id: 'user-andrey', name: 'Andrey Volkov', avatarUrl: null, ...overrides };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-ivan',
    name: 'Ivan Petrov',
    avatarUrl: null,
    phone: '+79000000001',
    regionIds: [KARELIA.id],
    isGuide: false,
    isModerator: false,
    isFindableByPhone: true,
    sharesContactsWithGuides: false,
    emergencyContact: '',
    createdAt: '2026-05-01T09:00:00Z',
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildUserSummary(),
    regionIds: [KARELIA.id],
    isGuide: false,
    createdAt: '2026-05-01T09:00:00Z',
    followerCount: 3,
    followingCount: 1,
    isFollowed: false,
    isBlocked: false,
    canContact: true,
    ...overrides,
  };
}
