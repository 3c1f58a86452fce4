import type { Garage, ServiceEntryDetail, VehicleDetail } from '../../src/api/generated';

export function buildVehicle(overrides: Partial<VehicleDetail> = {}): VehicleDetail {
  return {
    id: 'moose',
    type: 'atv',
    modelId: 'cfmoto-cforce-600',
    modelName: 'CFMOTO CForce 600',
    nickname: 'Moose',
    year: 2022,
    meter: 'km',
    reading: 0,
    readingUpdatedAt: '2026-05-01T09:00:00Z',
    intervals: {},
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<ServiceEntryDetail> = {}): ServiceEntryDetail {
  return {
    id: 'entry-1',
    vehicleId: 'moose',
    date: '2026-06-10',
    reading: 200,
    cost: 0,
    note: '',
    jobCodes: ['oil'],
    ...overrides,
  };
}

export function buildGarage(overrides: Partial<Garage> = {}): Garage {
  return { vehicles: [buildVehicle()], entries: [], checklistItems: [], ...overrides };
}
