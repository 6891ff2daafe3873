import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import en from '../i18n/translations/en.json';
import { BidDeliveryError } from '../services/bids';
import { ApiError } from '../services/http/apiError';
import type { ErrorCode } from '../types/api';
import { isKeyOf } from '../utils/isKeyOf';

export function hasErrorCode(error: Error | null, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getRefusalText(t: TFunction, code: ErrorCode | null): string {
  return code !== null && isKeyOf(en.errors.codes, code)
    ? t(`errors.codes.${code}`)
    : t('errors.kinds.refused');
}

/** Returns the function that explains a failed request in the provider's language. */
export function useErrorText(): (error: Error) => string {
  const { t } = useTranslation();
  return error => {
    if (error instanceof BidDeliveryError) {
      return t(`errors.bidDelivery.${error.outcome}`);
    }
    if (!(error instanceof ApiError)) {
      return t('errors.unexpected');
    }
    return error.kind === 'refused'
      ? getRefusalText(t, error.code)
      : t(`errors.kinds.${error.kind}`);
  };
}
