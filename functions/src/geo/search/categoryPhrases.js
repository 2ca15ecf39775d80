import { getSpellingCost } from './textCost.js';
import { joinWords, removeArticle, tokenizeText } from './tokenize.js';

const MIN_PREFIX_LENGTH = 5;
/** Results are nearest first anyway, so "pharmacy near me" means "pharmacy". */
const PROXIMITY_WORDS = tokenizeText(
  'near nearby nearest closest me in nächste nächster nächstes der meiner Nähe أقرب قريب قريبة مني في نزیکترین نزیک لە en yakın yakındaki',
);
const PHRASES_BY_CATEGORY = {
  fuel: {
    en: 'fuel, fuel station, petrol, petrol station, gas station, filling station, diesel',
    de: 'Tankstelle, tanken, Benzin',
    ar: 'وقود, محطة وقود, محطات وقود, بنزين, بانزين, محطة بنزين, بانزينخانة, بنزينخانة, محطة تعبئة',
    ku: 'بەنزین, بەنزینخانە, سووتەمەنی, وێستگەی سووتەمەنی',
    tr: 'akaryakıt, yakıt, benzinlik, benzin istasyonu, akaryakıt istasyonu, benzinci',
  },
  charging: {
    en: 'charging, charger, charging station, EV charging',
    de: 'Ladestation, Ladesäule',
    ar: 'محطة شحن, شحن كهربائي',
    ku: 'بارگاویکردن, وێستگەی بارگاویکردن, وێستگەی شەحن',
    tr: 'şarj, şarj istasyonu',
  },
  car_repair: {
    en: 'car repair, auto repair, mechanic',
    de: 'Werkstatt, Autowerkstatt, Kfz-Werkstatt',
    ar: 'ورشة, ورشة سيارات, تصليح سيارات, صيانة سيارات, ميكانيكي, فيتر',
    ku: 'وەرشە, فیتەر, چاککردنەوەی ئۆتۆمبێل',
    tr: 'oto tamir, oto servis, tamirci',
  },
  tyres: {
    en: 'tyre, tyres, tyre shop, tire, tires, tire shop',
    de: 'Reifen, Reifenhändler, Reifendienst, Reifenservice',
    ar: 'إطارات, محل إطارات, تايرات, بنجرجي, بنچرچي',
    ku: 'تایە, پەنچەرچی',
    tr: 'lastik, lastikçi',
  },
  car_wash: {
    en: 'car wash',
    de: 'Waschanlage, Autowäsche, Autowaschanlage',
    ar: 'مغسلة, مغسلة سيارات, غسيل سيارات, غسل سيارات',
    ku: 'شۆردنگە, شۆردنگەی ئۆتۆمبێل, غەسل, غەسلگە, شوشتنی ئۆتۆمبێل',
    tr: 'oto yıkama',
  },
  parking: {
    en: 'parking, car park, parking lot',
    de: 'Parkplatz, Parkhaus, parken, Tiefgarage',
    ar: 'موقف, مواقف, موقف سيارات, كراج, مرآب',
    ku: 'گەراج, پارکینگ, وەستانگە',
    tr: 'otopark, park yeri',
  },
  hospital: {
    en: 'hospital, emergency room',
    de: 'Krankenhaus, Klinik, Notaufnahme',
    ar: 'مستشفى, مستشفيات, مشفى',
    ku: 'نەخۆشخانە, خەستەخانە',
    tr: 'hastane',
  },
  pharmacy: {
    en: 'pharmacy, pharmacies, chemist',
    de: 'Apotheke',
    ar: 'صيدلية, صيدليات',
    ku: 'دەرمانخانە',
    tr: 'eczane',
  },
  police: {
    en: 'police, police station',
    de: 'Polizei, Polizeiwache, Polizeirevier',
    ar: 'شرطة, مركز شرطة',
    ku: 'پۆلیس, بنکەی پۆلیس',
    tr: 'polis, polis merkezi, karakol',
  },
};

function createPhrase(words) {
  return joinWords(words.map(removeArticle));
}

const CATEGORIES = Object.entries(PHRASES_BY_CATEGORY).map(([category, phraseLists]) => ({
  category,
  phrases: Object.values(phraseLists).flatMap((list) =>
    list.split(',').map((text) => createPhrase(tokenizeText(text))),
  ),
}));

function matchCategories(categoryWords, otherWords) {
  const typedPhrase = createPhrase(categoryWords);
  const allowPrefix = otherWords.length === 0 && typedPhrase.length >= MIN_PREFIX_LENGTH;
  return CATEGORIES.map(({ category, phrases }) => ({
    category,
    otherWords,
    cost: Math.min(...phrases.map((phrase) => getSpellingCost(typedPhrase, phrase, { allowPrefix }))),
  }));
}

/** Returns `{ category, otherWords, cost }` for each category phrase, in any language, that starts or ends the query. */
export function listCategoryReadings(queryWords) {
  const words = queryWords.filter((word) => !PROXIMITY_WORDS.includes(word));
  const readings = words.flatMap((_word, index) => {
    const leadingWords = words.slice(0, index + 1);
    const trailingWords = words.slice(index + 1);
    return [...matchCategories(leadingWords, trailingWords), ...matchCategories(trailingWords, leadingWords)];
  });
  return readings.filter(({ cost }) => cost < Infinity);
}
