export function buildPlace(overrides = {}) {
  return {
    id: 'place-1',
    category: 'workshop',
    name: 'North Track Service',
    address: 'Sortavala, Promyshlennaya 14',
    lat: 61.7121,
    lng: 30.6703,
    phone: '+78120000001',
    hours: '09:00–20:00',
    description: '',
    photoUrls: [],
    rating: 0,
    reviewCount: 0,
    status: 'approved',
    rejectionReason: '',
    ownReview: null,
    canEdit: false,
    canReview: true,
    ...overrides,
  };
}
