import { Button, Notice } from '@parchi/widgets';

import { cameraSettings } from '../device/appSettings';

export function CameraRefused({ meanwhile }: { meanwhile: string }) {
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      text={`The camera is not available. ${cameraSettings.where} ${meanwhile}`}
    >
      {cameraSettings.open && <Button look="plain" label="Open settings" onPress={cameraSettings.open} />}
    </Notice>
  );
}
