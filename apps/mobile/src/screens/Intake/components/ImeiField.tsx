import { useState } from 'react';

import { imeisInCode, parseImei, t } from '@parchi/rules';
import { Button, IconButton, Overlay, usePresent } from '@parchi/widgets';

import { Scanner } from '../../../components/Scanner';
import { useDraftText, useIntake } from '../draftContext';

import { DraftField } from './DraftField';

function ImeiScanner({ close }: { close: (imei?: string) => void }) {
  // Android reports one code a frame, so a serial number in view can hide the IMEI beside it.
  const [sawOther, setSawOther] = useState(false);
  return (
    <Overlay label={t('Scan IMEI')} onClose={() => close()}>
      <Scanner
        title={t('Scan IMEI')}
        hint={
          sawOther
            ? t('That code is not the IMEI. Move closer to the IMEI barcode, or cover the others.')
            : t('Point at the IMEI barcode on the box, or dial *#06# on the device.')
        }
        barcodeTypes={['code128', 'code39', 'qr', 'datamatrix']}
        onCode={(code) => {
          const [imei] = imeisInCode(code);
          if (imei) close(imei);
          else setSawOther(true);
        }}
        onClose={() => close()}
        footer={<Button label={t('Type it instead')} icon="keyboard-outline" onPress={() => close('')} />}
      />
    </Overlay>
  );
}

export function ImeiField() {
  const { change, focus } = useIntake();
  const present = usePresent();
  const { value } = parseImei(useDraftText('imei'));
  const [letters, setLetters] = useState(false);

  async function scan() {
    const imei = await present<string>((close) => <ImeiScanner close={close} />);
    if (imei) change({ imei });
    // The scanner must have left before the field can take the focus.
    else if (imei === '') requestAnimationFrame(() => focus('imei'));
  }

  function switchKeyboard() {
    setLetters(!letters);
    focus('imei');
  }

  return (
    <DraftField
      name="imei"
      then="problem"
      inputMode={letters ? 'text' : 'numeric'}
      autoCapitalize="characters"
      confirmation={value ? t('Valid IMEI') : undefined}
      beside={
        <>
          <IconButton
            label={letters ? t('Type digits') : t('Type a serial number')}
            icon={letters ? 'numeric' : 'alphabetical'}
            onPress={switchKeyboard}
          />
          <IconButton label={t('Scan IMEI')} icon="barcode-scan" onPress={scan} />
        </>
      }
    />
  );
}
