import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { pickAvatarImage } from './pick-avatar';
import { saveOwnProfile } from '../../account/profile';
import { DISPLAY_NAME_LIMIT } from '../../constants/limits';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useAccountContext } from '../../hooks/use-runtime';
import { profileChanged } from '../../redux/profile-slice';
import { createWebpDataUri } from '../../utils/data-uri';
import { isWithinLimit, normalizeName } from '../../utils/text';
import { Avatar } from '../ui/avatar';
import { Banner, ErrorBanner } from '../ui/banner';
import { Button } from '../ui/button';
import { DataChip } from '../ui/data-chip';
import { DiscardGuard } from '../ui/discard-guard';
import { NameField } from '../ui/name-field';
import { FormBody } from '../ui/screen';
import { Text } from '../ui/text';

/** Edits the user's name and photo. `children` appear above the fields. */
export function ProfileForm({ submitLabel, onSaved, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const context = useAccountContext();
  const profile = useSelector((state) => state.profile);
  const [text, setText] = useState(profile.displayName ?? '');
  // undefined keeps the stored photo, and null removes it.
  const [avatarImage, setAvatarImage] = useState(undefined);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const displayName = normalizeName(text);
  const avatarRef = avatarImage === undefined ? profile.avatarRef : null;
  const hasPhoto = Boolean(avatarImage ?? avatarRef);
  const isNewProfile = profile.displayName === null;
  const hasChanges = displayName !== profile.displayName || avatarImage !== undefined;

  const pickPhoto = useAsyncAction(async () => {
    const image = await pickAvatarImage();
    if (image) setAvatarImage(image);
  });

  const saveProfile = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (displayName === '' || !isWithinLimit(displayName, DISPLAY_NAME_LIMIT)) return;
    dispatch(profileChanged(await saveOwnProfile(context, { displayName, avatarImage })));
    onSaved?.();
  });

  return (
    <FormBody
      footer={
        <Button
          label={saveProfile.error ? t('common.tryAgain') : submitLabel}
          isLoading={saveProfile.isPending}
          onPress={saveProfile.run}
        />
      }
    >
      {children}
      <View className="my-2 flex-row items-center gap-4">
        <Avatar
          id={context.identity.userId}
          name={displayName}
          avatarRef={avatarRef}
          uri={avatarImage && createWebpDataUri(avatarImage)}
          size={96}
        />
        <View className="shrink items-start gap-2">
          <Button
            isCompact
            variant="tonal"
            icon={hasPhoto ? Trash : Camera}
            label={t(hasPhoto ? 'profile.removePhoto' : 'profile.addPhoto')}
            onPress={hasPhoto ? () => setAvatarImage(null) : pickPhoto.run}
          />
          <View className="flex-row items-center gap-2 px-0.5">
            <Text variant="small" color="text-muted">
              {t('profile.optional')}
            </Text>
            {avatarImage && <DataChip kind="upload" byteCount={avatarImage.length} />}
          </View>
        </View>
      </View>
      <Banner
        isVisible={pickPhoto.error !== null}
        tone="error"
        message={t('profile.photoFailed')}
      />
      <NameField
        label={t('profile.name')}
        limit={DISPLAY_NAME_LIMIT}
        autoComplete="name"
        autoFocus={isNewProfile}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveProfile.run}
        error={hasSubmitted && displayName === '' && t('profile.nameMissing')}
      />
      <ErrorBanner error={saveProfile.error} />
      {!isNewProfile && hasChanges && !saveProfile.isPending && (
        <DiscardGuard keyPrefix="profile.discard" />
      )}
    </FormBody>
  );
}
