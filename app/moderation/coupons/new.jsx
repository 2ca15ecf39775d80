import { CouponEditor } from '../../../components/moderation/CouponEditor.jsx';
import { ModeratorOnly } from '../../../components/moderation/ModeratorOnly.jsx';

export default function NewCouponScreen() {
  return (
    <ModeratorOnly>
      <CouponEditor />
    </ModeratorOnly>
  );
}
