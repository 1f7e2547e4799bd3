import { ScrollView } from 'react-native';

import { CallAvatar } from './call-avatar';
import { useCallStatus } from './call-texts';
import { getContactName } from '../../contacts/names';
import { useCallContact } from '../../hooks/use-call';
import { useIsShortScreen } from '../../hooks/use-is-short-screen';
import { TABULAR_DIGITS_STYLE, Text } from '../ui/text';

/** Who the call is with and its status, followed by `children`. `picture` replaces the avatar. */
export function CallIdentity({ snapshot, picture, children }) {
  const contact = useCallContact(snapshot);
  const status = useCallStatus(snapshot);
  // A short screen has no room for the avatar beside the meter and the controls.
  const hasRoom = !useIsShortScreen() || snapshot.connectedAt === null;
  const isTimer = snapshot.state === 'active';
  return (
    <ScrollView contentContainerClassName="grow items-center gap-1 px-6 pb-3 pt-6">
      {picture ??
        (hasRoom && <CallAvatar contact={contact} isRinging={snapshot.state === 'ringing'} />)}
      <Text role="heading" variant="headline" numberOfLines={2} className="text-center">
        {getContactName(contact)}
      </Text>
      <Text
        role={isTimer ? 'timer' : 'status'}
        color="on-primary-container"
        className="mb-4 text-center"
        style={TABULAR_DIGITS_STYLE}
      >
        {status}
      </Text>
      {children}
    </ScrollView>
  );
}
