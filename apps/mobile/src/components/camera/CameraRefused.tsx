import { t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { cameraSettings } from '../../device/camera/appSettings';
import type { CameraPermission } from '../../device/camera/camera';

export function CameraRefused({ permission, meanwhile }: { permission: CameraPermission; meanwhile: string }) {
  const where =
    permission === 'storage'
      ? t('This Android opens the camera only if Parchi may use storage. Allow that in the phone’s settings.')
      : t(cameraSettings.where);
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      text={t('The camera is not available. {where} {meanwhile}', { where, meanwhile })}
    >
      {cameraSettings.open && <Button look="plain" label={t('Open settings')} onPress={cameraSettings.open} />}
    </Notice>
  );
}
