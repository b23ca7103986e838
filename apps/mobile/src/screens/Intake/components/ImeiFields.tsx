import { useState } from 'react';

import { deviceKindOf, parseImei, t, twoImeisIn } from '@parchi/rules';
import { IconButton, usePresent } from '@parchi/widgets';

import { useDraft, useDraftText, useIntake } from '../draftContext';

import { DraftField } from './DraftField';
import { ImeiScanner } from './ImeiScanner';
import { SameImei } from './SameImei';

type Name = 'imei' | 'imei2';

function ScanButton({ name, label, serial }: { name: Name; label: string; serial?: boolean }) {
  const { change, focus, current } = useIntake();
  const present = usePresent();

  async function scan() {
    const isSecond = name === 'imei2';
    const except = isSecond ? (parseImei(current().imei).value ?? undefined) : undefined;
    const wants = serial ? 'serial' : isSecond ? 'one' : 'both';
    const numbers = await present<string[]>((close) => <ImeiScanner wants={wants} except={except} close={close} />);
    if (numbers?.length) change({ [name]: numbers.join(' ') });
    // The scanner must have left before the field can take the focus.
    else if (numbers) requestAnimationFrame(() => focus(name));
  }
  return <IconButton label={label} icon="barcode-scan" onPress={scan} />;
}

function FirstImei({ onAddSecond }: { onAddSecond?: () => void }) {
  const { change, focus } = useIntake();
  const typed = useDraftText('imei');
  const { value, warning } = parseImei(typed);
  const [letters, setLetters] = useState(false);

  function type(imei: string) {
    change({ imei });
    // The second has moved to its own field, where the rest of it may still be typed.
    if (twoImeisIn(imei)?.imei2) focus('imei2');
  }

  function switchKeyboard() {
    setLetters(!letters);
    focus('imei');
  }

  const option =
    value && !warning && onAddSecond ? (
      <IconButton label={t('Add second IMEI')} icon="plus" onPress={onAddSecond} />
    ) : (
      <IconButton
        label={letters ? t('Type digits') : t('Type a serial number')}
        icon={letters ? 'numeric' : 'alphabetical'}
        onPress={switchKeyboard}
      />
    );
  return (
    <DraftField
      name="imei"
      then="problem"
      inputMode={letters ? 'text' : 'numeric'}
      autoCapitalize="characters"
      confirmation={value ? t('Valid IMEI') : undefined}
      onChangeText={type}
      beside={
        <>
          {typed === '' && <SameImei />}
          {option}
          <ScanButton name="imei" label={t('Scan IMEI')} />
        </>
      }
    />
  );
}

function SerialNumber() {
  const isEmpty = useDraft(({ imei }) => imei === '');
  return (
    <DraftField
      name="imei"
      then="problem"
      label={t('Serial number')}
      autoCapitalize="characters"
      warning={undefined}
      beside={
        <>
          {isEmpty && <SameImei serial />}
          <ScanButton name="imei" label={t('Scan serial number')} serial />
        </>
      }
    />
  );
}

export function ImeiFields() {
  const { focus } = useIntake();
  const isLaptop = useDraft(deviceKindOf) === 'laptop';
  const hasSecond = useDraft(({ imei2 }) => imei2 !== '');
  // Once shown, the second field stays while it is emptied and typed in again.
  const [showsSecond, setShowsSecond] = useState(hasSecond);
  if (hasSecond && !showsSecond) setShowsSecond(true);

  function addSecond() {
    setShowsSecond(true);
    focus('imei2');
  }

  return (
    <>
      {isLaptop ? <SerialNumber /> : <FirstImei onAddSecond={showsSecond ? undefined : addSecond} />}
      {showsSecond && (
        <DraftField
          name="imei2"
          then="problem"
          inputMode="numeric"
          beside={<ScanButton name="imei2" label={t('Scan second IMEI')} />}
        />
      )}
    </>
  );
}
