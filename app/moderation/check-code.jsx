import { useState } from 'react';
import { CodeLookup } from '../../components/moderation/CodeLookup.jsx';
import { CodeResult } from '../../components/moderation/CodeResult.jsx';

export default function CheckCodeScreen() {
  const [redemption, setRedemption] = useState(null);
  if (!redemption) return <CodeLookup onFound={setRedemption} />;
  return <CodeResult initialRedemption={redemption} onClose={() => setRedemption(null)} />;
}
