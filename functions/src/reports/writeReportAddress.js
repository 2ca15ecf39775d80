import { defineCreateTrigger } from '../core/definitions.js';
import { getLanguage } from '../domain/languages.js';
import { GAZETTEER_FUNCTION_OPTIONS } from '../geo/functionOptions.js';
import { updateAddress } from './writeReport.js';

async function findAddress({ authorId, lat, lng }, { firestore, geo, logger }) {
  const author = await firestore.collection('users').doc(authorId).get();
  const language = getLanguage(author.get('language')).code;
  try {
    return await geo.reverseGeocode({ lat, lng, language });
  } catch (error) {
    logger.error('Geo.reverseGeocode failed; the report keeps a null address', { error: error.message });
    return null;
  }
}

/** Adds the address, in the author's language, to a new report. As a trigger it keeps the gazetteer out of `submitReport`. */
export const writeReportAddress = defineCreateTrigger({
  document: 'reports/{reportId}',
  options: GAZETTEER_FUNCTION_OPTIONS,
  async handler({ reportId }, dependencies) {
    const snapshot = await dependencies.firestore.collection('reports').doc(reportId).get();
    if (!snapshot.exists || snapshot.get('address')) return;
    const address = await findAddress(snapshot.data(), dependencies);
    if (address) await updateAddress(snapshot, address);
  },
});
