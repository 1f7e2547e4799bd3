import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAccountContext } from '../../hooks/use-runtime';
import { settingsChanged } from '../../redux/settings-slice';

/** Requests the notification permission once, and opens the chat of a tapped notification. */
export function NotificationBindings() {
  const { adapters, tasks } = useAccountContext();
  const { notifications } = adapters;
  const dispatch = useDispatch();
  const hasRequested = useSelector((state) => state.settings.hasRequestedNotifications);

  useEffect(() => {
    if (hasRequested) return;
    tasks.run(async () => {
      await notifications.permission.request();
      dispatch(settingsChanged({ hasRequestedNotifications: true }));
    });
  }, [dispatch, hasRequested, notifications, tasks]);

  useEffect(
    () => notifications.subscribeToTaps((id) => router.navigate(`/chats/${id}`)),
    [notifications],
  );

  return null;
}
