/** The centre of the fictional sample town, on open land in the Asia/Baghdad time zone. */
export const SAMPLE_TOWN_CENTER = { lat: 35.9, lng: 43.8 };
