import { View } from 'react-native';

import { BitrateMeter } from './bitrate-meter';
import { CallBackdrop } from './call-backdrop';
import { CallHeader } from './call-header';
import { CallIdentity } from './call-identity';
import { ControlPanel } from './control-panel';
import { EndedCall } from './ended-call';

/**
 * The screen of a call without the peer's video. `detail` follows the status, `notice` precedes
 * the meter, and `controls` join the control panel. A `picture` replaces the avatar, and a `stage`
 * replaces both the avatar and the meter.
 */
export function CallLayout({
  call,
  snapshot,
  detail,
  notice,
  controls,
  picture,
  stage,
  onCallAgain,
}) {
  if (snapshot.state === 'ended') {
    return <EndedCall snapshot={snapshot} detail={detail} onCallAgain={onCallAgain} />;
  }
  return (
    <CallBackdrop>
      <CallHeader snapshot={snapshot} />
      <CallIdentity snapshot={snapshot} picture={stage ? false : picture}>
        {detail}
        {stage && <View className="-mx-3 mt-auto self-stretch">{stage}</View>}
      </CallIdentity>
      <View className="gap-3 px-3 pb-3">
        {notice}
        {!stage && snapshot.connectedAt !== null && <BitrateMeter snapshot={snapshot} />}
        <ControlPanel call={call} snapshot={snapshot}>
          {controls}
        </ControlPanel>
      </View>
    </CallBackdrop>
  );
}
