import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { usePreviousValue } from '../../hooks/use-previous-value';
import { ScaleIn } from '../ui/motion';
import { Tag } from '../ui/tag';

export function VerificationTag({ contact }) {
  const { t } = useTranslation();
  const isVerified = Boolean(contact.verifiedKey);
  const wasVerified = usePreviousValue(contact.userId, isVerified);
  if (!isVerified) return <Tag icon={Shield} label={t('safetyNumber.notVerified')} />;
  const tag = <Tag tone="primary" icon={ShieldCheck} label={t('safetyNumber.verified')} />;
  return wasVerified === false ? <ScaleIn>{tag}</ScaleIn> : tag;
}
