import { useState } from 'react';
import { CodeLookup } from '../../components/moderation/CodeLookup.jsx';
import { CodeResult } from '../../components/moderation/CodeResult.jsx';
import { ModeratorOnly } from '../../components/moderation/ModeratorOnly.jsx';

export default function CheckCodeScreen() {
  const [redemption, setRedemption] = useState(null);
  return (
    <ModeratorOnly>
      {redemption ? (
        <CodeResult initialRedemption={redemption} onClose={() => setRedemption(null)} />
      ) : (
        <CodeLookup onFound={setRedemption} />
      )}
    </ModeratorOnly>
  );
}
