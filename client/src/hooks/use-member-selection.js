import { useState } from 'react';

import { MAX_GROUP_MEMBERS } from '../messaging/groups/constants';
import { GroupError } from '../messaging/groups/errors';

/** Tracks the users chosen to join `memberIds`. A choice past the group's limit sets `error`. */
export function useMemberSelection(memberIds) {
  const [state, setState] = useState({ selectedIds: [], error: null });
  const capacity = MAX_GROUP_MEMBERS - memberIds.length;

  function setSelected(userId, isSelected) {
    setState(({ selectedIds }) => {
      const otherIds = selectedIds.filter((id) => id !== userId);
      if (!isSelected || memberIds.includes(userId)) return { selectedIds: otherIds, error: null };
      if (otherIds.length >= capacity) return { selectedIds, error: new GroupError('group_full') };
      return { selectedIds: [...otherIds, userId], error: null };
    });
  }

  return {
    ...state,
    memberIds,
    capacity,
    selectUser: (userId) => setSelected(userId, true),
    toggleUser: (userId) => setSelected(userId, !state.selectedIds.includes(userId)),
  };
}
