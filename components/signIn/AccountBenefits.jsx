import { useTranslation } from 'react-i18next';
import { IconList } from '../profile/IconList.jsx';

export function AccountBenefits() {
  const { t } = useTranslation();
  const items = [
    { icon: 'map-marker-plus', tone: 'accentText', text: t('signIn.benefits.reports') },
    { icon: 'bell-ring', tone: 'success', text: t('signIn.benefits.alerts') },
    { icon: 'gift', tone: 'points', text: t('signIn.benefits.coupons') },
  ];
  return <IconList items={items} />;
}
