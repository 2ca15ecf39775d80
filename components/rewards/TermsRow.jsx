import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { Row } from '../ui/Row.jsx';

/** The terms of `offer`, a coupon or a redemption. It renders nothing for an offer without terms. */
export function TermsRow({ offer }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const terms = getLocalizedText(offer.terms, language);
  if (!terms) return null;
  return <Row icon="text-box-outline" iconTone="secondary" title={t('coupon.terms')} subtitle={terms} />;
}
