import { doc, updateDoc } from 'firebase/firestore';
import useSWR from 'swr';
import { useAuth } from '../../context/AuthContext.jsx';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { useServices } from '../../context/ServicesContext.jsx';

/**
 * Copies this phone's language to `User.language`, which the server uses for push messages. The key omits the
 * profile's language, so two phones with different languages do not overwrite each other in a loop.
 */
export function ProfileLanguageSync() {
  const { firestore } = useServices().backend;
  const { uid, profile } = useAuth();
  const { language } = useLanguage();

  async function saveLanguage() {
    if (profile?.language !== language) await updateDoc(doc(firestore, 'users', uid), { language });
  }

  useSWR(profile && ['profileLanguage', uid, language], saveLanguage, { dedupingInterval: 0 });
  return null;
}
