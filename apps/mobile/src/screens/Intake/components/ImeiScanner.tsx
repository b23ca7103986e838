import { useEffect, useEffectEvent, useState } from 'react';

import { imeisInCode, serialsInCode, t } from '@parchi/rules';
import { Button, Overlay } from '@parchi/widgets';

import { Scanner } from '../../../components/camera/Scanner';

/** Android reports one code a frame, so a box's second IMEI comes a moment after its first. */
const WAIT_FOR_SECOND_MS = 1200;

interface Props {
  wants: 'both' | 'one' | 'serial';
  /** The first IMEI, when the second is wanted. */
  except?: string;
  /** An empty list asks for the keyboard instead. */
  close: (numbers?: string[]) => void;
}

function hintFor(wants: Props['wants'], found: string[], sawOther: boolean) {
  if (found.length > 0) return t('Read {imei}. Looking for a second IMEI.', { imei: found.join() });
  if (wants === 'serial') return t('Point at the serial number’s barcode, under the laptop or on its box.');
  return sawOther
    ? t('That code is not the IMEI. Move closer to the IMEI barcode, or cover the others.')
    : t('Point at the IMEI barcode on the box, or dial *#06# on the device.');
}

export function ImeiScanner({ wants, except, close }: Props) {
  const [found, setFound] = useState<string[]>([]);
  const [sawOther, setSawOther] = useState(false);
  const title = wants === 'serial' ? t('Scan serial number') : t('Scan IMEI');
  const needed = wants === 'both' ? 2 : 1;

  const finish = useEffectEvent(() => close(found.slice(0, needed)));
  useEffect(() => {
    if (found.length === 0) return;
    if (found.length >= needed) return finish();
    const timer = setTimeout(finish, WAIT_FOR_SECOND_MS);
    return () => clearTimeout(timer);
  }, [found.length, needed]);

  function read(code: string) {
    const numbers = wants === 'serial' ? serialsInCode(code) : imeisInCode(code);
    if (numbers.length === 0) setSawOther(true);
    else setFound((before) => [...new Set([...before, ...numbers])].filter((number) => number !== except));
  }
  const leave = () => close(found.length > 0 ? found : undefined);

  return (
    <Overlay label={title} onClose={leave}>
      <Scanner
        title={title}
        hint={hintFor(wants, found, sawOther)}
        barcodeTypes={['code128', 'code39', 'qr', 'datamatrix']}
        onCode={read}
        onClose={leave}
        footer={<Button label={t('Type it instead')} icon="keyboard-outline" onPress={() => close([])} />}
      />
    </Overlay>
  );
}
