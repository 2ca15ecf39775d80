import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POI_CATEGORIES } from '../../functions/src/domain/categories.js';
import { POI_STYLES } from '../../utils/categoryStyles.js';
import { CategoryChips } from '../ui/CategoryChips.jsx';
import { Chip, ChipRow } from '../ui/Chip.jsx';
import { NearestPoiList } from './NearestPoiList.jsx';

/** The Places segment of the Nearby tab. */
export function NearbyPois({ origin }) {
  const { t } = useTranslation();
  const [isOpenNow, setIsOpenNow] = useState(false);
  const [selectedCategories, setSelectedCategories] = useState([]);
  const categories = selectedCategories.length > 0 ? selectedCategories : POI_CATEGORIES;

  return (
    <>
      <ChipRow>
        <Chip label={t('nearby.openNow')} isSelected={isOpenNow} onPress={() => setIsOpenNow(!isOpenNow)} />
        <CategoryChips
          categories={POI_CATEGORIES}
          styles={POI_STYLES}
          getLabel={(category) => t(`poi.${category}`)}
          selectedCategories={selectedCategories}
          onChange={setSelectedCategories}
        />
      </ChipRow>
      {/* The key discards the rows of the previous filters, while a new `origin` keeps its rows during the request. */}
      <NearestPoiList
        key={`${categories}/${isOpenNow}`}
        origin={origin}
        categories={categories}
        isOpenNow={isOpenNow}
      />
    </>
  );
}
