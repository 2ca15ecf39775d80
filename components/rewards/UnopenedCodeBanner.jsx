import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { usePendingRedemptions } from '../../hooks/usePendingRedemptions.js';
import { Banner } from '../ui/Banner.jsx';

/** Points to a code that was paid for but never shown, because the response was lost or the app was closed. */
export function UnopenedCodeBanner() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [redemption] = usePendingRedemptions().unopenedRedemptions;
  if (!redemption) return null;

  return (
    <Banner
      icon="ticket-confirmation"
      tone="success"
      message={t('redeem.codeIssued', { title: getLocalizedText(redemption.title, language) })}
      actionLabel={t('redeem.showCode')}
      onAction={() => router.navigate(`/redemption/${redemption.id}`)}
    />
  );
}
