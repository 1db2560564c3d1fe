import type { TFunction } from 'i18next';

import ko from '@/assets/locales/ko.json';
import {
  MAX_EARNER_COUNT,
  MAX_HOUSEHOLD_SIZE,
  MAX_TRANSFER_COUNT,
  MAX_VEHICLE_COUNT,
} from '@/engine/household/types';
import type { InputError } from '@/engine/input/household-schema';
import { MAX_LABEL_LENGTH } from '@/engine/input/label';
import { MIN_MODEL_YEAR } from '@/engine/input/vehicle';
import { MAX_AMOUNT } from '@/engine/money';

const INPUT_LIMITS = {
  maxAmount: MAX_AMOUNT,
  maxEarners: MAX_EARNER_COUNT,
  maxLabelLength: MAX_LABEL_LENGTH,
  maxTransfers: MAX_TRANSFER_COUNT,
  maxVehicles: MAX_VEHICLE_COUNT,
  minModelYear: MIN_MODEL_YEAR,
  unsupportedSize: MAX_HOUSEHOLD_SIZE + 1,
};

function isInputError(message: string): message is InputError {
  return Object.hasOwn(ko.inputError, message);
}

/** Returns the text of an `InputError` code. Any other `message` is returned unchanged. */
export function describeInputError(message: string, t: TFunction): string {
  return isInputError(message) ? t(`inputError.${message}`, INPUT_LIMITS) : message;
}
