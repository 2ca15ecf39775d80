import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCoarsePosition } from '../../context/PositionContext.jsx';
import { sortBranchesByDistance } from '../../utils/rewardLists.js';
import { Button } from '../ui/Button.jsx';
import { BranchRow } from './BranchRow.jsx';
import { TermsRow } from './TermsRow.jsx';

/** The nearest branch of `offer`, a coupon or a redemption, with the other branches on request, and its terms. */
export function OfferDetails({ offer }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const branches = sortBranchesByDistance(offer.branches, useCoarsePosition());
  const visibleBranches = isExpanded ? branches : branches.slice(0, 1);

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
      <TermsRow offer={offer} />
    </>
  );
}
