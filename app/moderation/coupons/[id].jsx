import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { CouponEditor } from '../../../components/moderation/CouponEditor.jsx';
import { LiveQueryState } from '../../../components/moderation/LiveQueryState.jsx';
import { ModeratorOnly } from '../../../components/moderation/ModeratorOnly.jsx';
import { Screen } from '../../../components/ui/Screen.jsx';
import { documentIdSchema } from '../../../functions/src/domain/commonSchemas.js';
import { useLiveDocument } from '../../../hooks/useLiveQuery.js';

function CouponLoader() {
  const { t } = useTranslation();
  const { data: couponId } = documentIdSchema.safeParse(useLocalSearchParams().id);
  const { record: coupon, ...queryState } = useLiveDocument(couponId && `coupons/${couponId}`);
  if (coupon) return <CouponEditor key={coupon.id} coupon={coupon} />;

  return (
    <Screen label={t('moderation.title')} title={t('couponEditor.editTitle')}>
      <LiveQueryState
        {...queryState}
        isLoaded={!couponId || coupon === null}
        icon="tag-off"
        title={t('couponEditor.notFound')}
      />
    </Screen>
  );
}

export default function EditCouponScreen() {
  return (
    <ModeratorOnly>
      <CouponLoader />
    </ModeratorOnly>
  );
}
