import { t } from '@parchi/rules';
import { Button, Notice } from '@parchi/widgets';

import { cameraSettings } from '../device/appSettings';

export function CameraRefused({ meanwhile }: { meanwhile: string }) {
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      text={t('The camera is not available. {where} {meanwhile}', { where: t(cameraSettings.where), meanwhile })}
    >
      {cameraSettings.open && <Button look="plain" label={t('Open settings')} onPress={cameraSettings.open} />}
    </Notice>
  );
}
