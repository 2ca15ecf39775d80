import { CouponEditor } from '../../../components/moderation/CouponEditor.jsx';

export default function NewCouponScreen() {
  return <CouponEditor />;
}
