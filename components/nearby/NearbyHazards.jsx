import { useState } from 'react';
import { CategoryFilter } from '../map/CategoryFilter.jsx';
import { NearestHazardList } from './NearestHazardList.jsx';

/** The Hazards segment of the Nearby tab. */
export function NearbyHazards({ origin }) {
  const [selectedCategories, setSelectedCategories] = useState([]);
  return (
    <>
      <CategoryFilter selectedCategories={selectedCategories} onChange={setSelectedCategories} isFloating={false} />
      {/* The key resets the radius: that of a rare category can exceed the query limit for a common one. */}
      <NearestHazardList key={selectedCategories.join()} origin={origin} selectedCategories={selectedCategories} />
    </>
  );
}
