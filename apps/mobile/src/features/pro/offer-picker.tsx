import type { BillingPlan } from '@earnstile/core';
import { Box, card, CheckRow } from '@earnstile/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer } from '../../services';
import { joinWithDots, useFormats } from '../../shell/locale';
import { getMonthlyPrice, getSaving } from './offers';

interface OfferPickerProps {
  offers: readonly Offer[];
  chosen: BillingPlan;
  onChoose: (plan: BillingPlan) => void;
}

export function OfferPicker({
  offers,
  chosen,
  onChoose,
}: OfferPickerProps): ReactNode {
  const { t } = useTranslation();
  const { money, percent } = useFormats();

  const getSavingText = (offer: Offer): string | undefined => {
    const saving = getSaving(offer, offers);
    const price = money(getMonthlyPrice(offer), offer.currency);
    return saving > 0
      ? joinWithDots(
          t('pro.price.monthly', { price }),
          t('pro.saving', { share: percent(saving) })
        )
      : undefined;
  };

  return (
    <Box role="radiogroup" aria-label={t('pro.name')} tw="gap-2">
      {offers.map((offer) => (
        <CheckRow
          key={offer.plan}
          role="radio"
          tw={card({
            variant: offer.plan === chosen ? 'selected' : 'plain',
            padded: false,
            className: 'px-4',
          })}
          title={t(`pro.price.${offer.plan}`, {
            price: money(offer.price, offer.currency),
          })}
          detail={getSavingText(offer)}
          checked={offer.plan === chosen}
          onPress={() => onChoose(offer.plan)}
        />
      ))}
    </Box>
  );
}
