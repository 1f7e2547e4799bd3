import { useFocusEffect } from 'expo-router';
import { getDistance } from 'geolib';
import { useCallback, useEffect, useState } from 'react';

import { useAccountContext } from './use-runtime';
import { SECOND_MS } from '../constants/time';
import { MediaError } from '../media/errors';

const SLOW_FIX_TIMEOUT_MS = 20 * SECOND_MS;
const INITIAL_STATE = { position: null, isSlow: false, error: null };

async function startWatching(location, onPosition) {
  if (!(await location.isServiceEnabled())) throw new MediaError('location_service_off');
  return location.watchPosition(onPosition);
}

/**
 * Follows the phone's `position`, whose accuracy improves over time. `isSlow` means that the first
 * fix is overdue; the search continues, because GPS without a network needs minutes.
 */
export function useCurrentPosition() {
  const { adapters, clock } = useAccountContext();
  const [state, setState] = useState(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const updateState = (changes) => setState((current) => ({ ...current, ...changes }));
    const timer = clock.setTimeout(() => updateState({ isSlow: true }), SLOW_FIX_TIMEOUT_MS);
    const pendingSubscription = startWatching(adapters.location, (position) =>
      updateState({ position }),
    ).catch((error) => updateState({ error }));
    return () => {
      clock.clearTimeout(timer);
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  }, [adapters, clock, attemptCount]);

  function retrySearch() {
    setState(INITIAL_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, isSlow: state.isSlow && !state.position && !state.error, retrySearch };
}

async function getPermittedPosition(location) {
  const { granted } = await location.permission.get();
  return granted && (await location.isServiceEnabled()) ? location.getLastKnownPosition() : null;
}

/** Returns the metres to `target`, or null. It never asks for the permission or starts the GPS. */
export function useDistanceTo(target) {
  const { adapters, tasks } = useAccountContext();
  const [ownPosition, setOwnPosition] = useState(null);
  const hasTarget = target !== null;
  useFocusEffect(
    useCallback(() => {
      if (hasTarget) tasks.run(() => getPermittedPosition(adapters.location).then(setOwnPosition));
    }, [adapters, tasks, hasTarget]),
  );
  return hasTarget && ownPosition ? getDistance(ownPosition, target) : null;
}
