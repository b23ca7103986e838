import { useRef, useState } from 'react';

import { parseJobNumber, t } from '@parchi/rules';
import { Field, IconButton, Notice } from '@parchi/widgets';

import { Scanner } from '../../components/camera/Scanner';
import { useAction } from '../../hooks/useAction';
import { useOpenJob } from '../../hooks/useOpenJob';
import type { ScreenProps } from '../../navigation/routes';
import { ONCE, recordsApi } from '../../store/recordsApi';
import { useAppDispatch } from '../../store/store';

const noSuchJob = () => t('No job with this number on this phone.');

export function ScanScreen({ navigation }: ScreenProps<'Scan'>) {
  const dispatch = useAppDispatch();
  const openJob = useOpenJob('replace');
  const [typed, setTyped] = useState('');
  const [miss, setMiss] = useState<string | null>(null);
  const opened = useRef(false);

  const open = useAction(t('The job could not be looked up'), async (number: string) => {
    if (opened.current) return;
    const jobId = await dispatch(recordsApi.endpoints.jobByNumber.initiate(number, ONCE)).unwrap();
    if (!jobId) return setMiss(noSuchJob());
    opened.current = true;
    await openJob(jobId);
  });

  // A card always carries its prefix, so bare digits in a code belong to something else.
  const openScanned = (code: string) => (parseJobNumber(code)?.jobNumber === code ? open(code) : setMiss(noSuchJob()));
  const openTyped = () => (typed.trim() ? open(typed) : setMiss(t('Type the number on the card, such as 42.')));

  function retype(text: string) {
    setTyped(text);
    setMiss(null);
  }

  return (
    <Scanner
      title={t('Scan a job card')}
      hint={t('Point the camera at the card’s QR code or barcode.')}
      barcodeTypes={['qr', 'code128']}
      onCode={openScanned}
      onClose={navigation.goBack}
      footer={
        <>
          {miss && <Notice tone="danger" text={miss} />}
          <Field
            label={t('Job number')}
            value={typed}
            onChangeText={retype}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={openTyped}
            beside={<IconButton label={t('Open job')} icon="arrow-right" onPress={openTyped} />}
          />
        </>
      }
    />
  );
}
