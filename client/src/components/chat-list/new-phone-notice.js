import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { profileChanged } from '../../redux/profile-slice';
import { Banner } from '../ui/banner';

/** Tells a returning user why this phone has none of their history. */
export function NewPhoneNotice({ className }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isNewPhone = useSelector((state) => state.profile.isNewPhone);
  const dismissNotice = () => dispatch(profileChanged({ isNewPhone: false }));
  return (
    <Banner
      isVisible={isNewPhone}
      tone="info"
      icon={Smartphone}
      title={t('chats.newPhoneTitle')}
      message={t('chats.newPhoneDescription')}
      action={{ label: t('common.gotIt'), onPress: dismissNotice }}
      className={className}
    />
  );
}
