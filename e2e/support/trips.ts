/** The date in Moscow, where the test browser is. */
export function getDate(daysFromToday) {
  const date = new Date(Date.now() + daysFromToday * 86_400_000);
  return date.toLocaleDateString('en-CA', { timeZone: 'Europe/Moscow' });
}

export function createTrip(guide, overrides = {}) {
  return guide.api.post('/trips', {
    regionId: guide.user.regionIds[0],
    title: 'Forest loop',
    startDate: getDate(7),
    endDate: getDate(7),
    meetLat: 56.86,
    meetLng: 35.91,
    meetLabel: 'Old bridge',
    seats: 8,
    vehicleTypes: ['atv'],
    difficulty: 3,
    ...overrides,
  });
}

export async function createCompletedTrip(guide, riders = [], overrides = {}) {
  const { id } = await createTrip(guide, overrides);
  for (const rider of riders) {
    await rider.api.put(`/trips/${id}/participation`);
  }
  return guide.api.post(`/trips/${id}/complete`);
}
