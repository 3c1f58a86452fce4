import { ValidateBy } from 'class-validator';
import type { ParseKeys } from 'i18next';

import { MAXIMUM_MONEY_MINOR_UNITS, parseMoney } from './numbers';

/** Options of a class-validator decorator. A form's messages are translation keys. */
export function withMessage(key: ParseKeys): { message: string } {
  return { message: key };
}

/** A rule that receives the field's value and the whole form. */
export function Satisfies<Value, Form = unknown>(
  isValid: (value: Value, form: Form) => boolean,
  message: ParseKeys,
): PropertyDecorator {
  return ValidateBy(
    {
      name: message,
      validator: { validate: (value, validation) => isValid(value, validation?.object as Form) },
    },
    withMessage(message),
  );
}

/** Counts characters as the server does: by code point, without surrounding white space. */
export function HasLength(minimum: number, maximum: number, message: ParseKeys): PropertyDecorator {
  return Satisfies<string>(text => {
    const { length } = [...text.trim()];
    return length >= minimum && length <= maximum;
  }, message);
}

/** An amount in roubles as typed. Empty means 0. */
export function IsMoney(): PropertyDecorator {
  return Satisfies<string>(
    text => (parseMoney(text.trim() || '0') ?? Infinity) <= MAXIMUM_MONEY_MINOR_UNITS,
    'common.validation.money',
  );
}

export const textLimits = { short: 200, message: 4_000, description: 10_000 } as const;

export function IsWithinLimit(limit: keyof typeof textLimits): PropertyDecorator {
  return HasLength(0, textLimits[limit], `common.validation.tooLong.${limit}`);
}
