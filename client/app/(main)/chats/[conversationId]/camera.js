import { CameraFlow } from '../../../../src/components/media/camera-flow';
import { DarkScreen } from '../../../../src/components/media/dark-screen';

export default function CameraScreen() {
  return (
    <DarkScreen renderContent={(conversation) => <CameraFlow conversation={conversation} />} />
  );
}
