import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GROUP_TITLE_LIMIT } from '../messaging/groups/constants';
import { isGroupTitle } from '../messaging/groups/group-state';
import { normalizeName } from '../utils/text';

/** Returns the `title`, the `fieldProps` of its NameField, and `validateTitle` for a submit. */
export function useGroupTitleInput(initialTitle = '') {
  const { t } = useTranslation();
  const [text, setText] = useState(initialTitle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const title = normalizeName(text);

  function validateTitle() {
    setIsSubmitted(true);
    return isGroupTitle(title);
  }

  const fieldProps = {
    label: t('groups.name'),
    limit: GROUP_TITLE_LIMIT,
    value: text,
    onChangeText: setText,
    error: isSubmitted && title === '' && t('groups.nameMissing'),
  };
  return { title, fieldProps, validateTitle };
}
