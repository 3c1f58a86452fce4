import type { Meter, VehicleDetail, VehicleType } from '../../../api/generated';
import { HasLength, Satisfies } from '../../../lib/validation';
import { IsReading } from '../readingInput';

const EARLIEST_YEAR = 1900;

export type ModelChoice = Pick<VehicleDetail, 'modelId' | 'modelName' | 'type' | 'meter'>;
export type VehicleFields = ModelChoice & Pick<VehicleDetail, 'nickname' | 'year'>;

function isModelYear(text: string): boolean {
  const year = Number(text);
  // Next year's models go on sale in autumn.
  return /^\d{4}$/.test(text) && year >= EARLIEST_YEAR && year <= new Date().getFullYear() + 1;
}

/** The editor's values, as typed. */
export class VehicleForm {
  /** Null for "Other model". */
  modelId: string | null = null;

  @HasLength(1, 80, 'garage.validation.name')
  modelName = '';

  type: VehicleType = 'atv';

  @HasLength(0, 80, 'garage.validation.nickname')
  nickname = '';

  @Satisfies<string>(
    text => text.trim() === '' || isModelYear(text.trim()),
    'garage.validation.year',
  )
  year = '';

  meter: Meter = 'km';

  @IsReading({ isOptional: true })
  reading = '';
}

export function toVehicleForm(fields: VehicleFields): VehicleForm {
  const { modelId, modelName, type, nickname, year, meter } = fields;
  return { modelId, modelName, type, nickname, year: String(year ?? ''), meter, reading: '' };
}

/** Converts a form that has passed validation. */
export function toVehicleFields(form: VehicleForm): VehicleFields {
  return {
    modelId: form.modelId,
    modelName: form.modelName.trim(),
    type: form.type,
    nickname: form.nickname.trim(),
    year: Number(form.year) || null,
    meter: form.meter,
  };
}
