import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ScaleIn } from '../ui/motion';
import { Tag } from '../ui/tag';

export function VerificationTag({ isVerified }) {
  const { t } = useTranslation();
  if (!isVerified) return <Tag icon={Shield} label={t('safetyNumber.notVerified')} />;
  return (
    <ScaleIn>
      <Tag tone="primary" icon={ShieldCheck} label={t('safetyNumber.verified')} />
    </ScaleIn>
  );
}
