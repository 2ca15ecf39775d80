import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { useCoarsePosition } from '../../context/PositionContext.jsx';
import { getLocalizedText } from '../../functions/src/domain/coupons.js';
import { sortBranchesByDistance } from '../../utils/rewardLists.js';
import { Button } from '../ui/Button.jsx';
import { Row } from '../ui/Row.jsx';
import { BranchRow } from './BranchRow.jsx';

/** The nearest branch of `offer`, a coupon or a redemption, with the other branches on request, and its terms. */
export function OfferDetails({ offer }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const branches = sortBranchesByDistance(offer.branches, useCoarsePosition());
  const visibleBranches = isExpanded ? branches : branches.slice(0, 1);
  const terms = getLocalizedText(offer.terms, language);

  return (
    <>
      {visibleBranches.map((branch, index) => (
        <BranchRow key={index} offer={offer} branch={branch} />
      ))}
      {visibleBranches.length < branches.length && (
        <Button
          isCompact
          variant="secondary"
          label={t('coupon.showAllBranches', { branchCount: branches.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {Boolean(terms) && (
        <Row icon="text-box-outline" iconTone="secondary" title={t('coupon.terms')} subtitle={terms} />
      )}
    </>
  );
}
