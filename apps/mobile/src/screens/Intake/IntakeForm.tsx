import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { followChecklists, type IntakeDraft, type IntakeStep, t } from '@parchi/rules';
import { Notice } from '@parchi/widgets';

import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useShop } from '../../hooks/useShop';
import { useShortWindow } from '../../hooks/useShortWindow';
import { failureOf } from '../../store/failure';
import { saveDraft } from '../../store/intake/intake';
import { useAppDispatch, useAppSelector } from '../../store/store';

import { ChecklistStep } from './components/ChecklistStep';
import { CustomerStanding } from './components/CustomerStanding';
import { CustomerStep } from './components/CustomerStep';
import { DeviceLine } from './components/DeviceLine';
import { DeviceStep } from './components/DeviceStep';
import { IntakeFooter } from './components/IntakeFooter';
import { PhotosStep } from './components/PhotosStep';
import { StepBar } from './components/StepBar';
import { IntakeContext, ShowErrorsContext } from './draftContext';
import { FromRecords } from './FromRecords';
import { useIntakeFlow } from './useIntakeFlow';

interface Props {
  title: string;
  opening: IntakeDraft;
  actions?: ReactNode;
  onSaved: () => void;
}

/** The four steps, for a new job and for a correction alike. */
export function IntakeForm({ title, opening, actions, onSaved }: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { checklists } = useShop();
  const [labelled] = useState(() => ({ ...opening, ...followChecklists(opening, checklists) }));
  const { controls, step, showsErrors, choosingDevice, showFlaw } = useIntakeFlow(labelled);
  const isShort = useShortWindow();
  // Each one goes back to the top, where the brands are.
  const [unfoldings, setUnfoldings] = useState(0);
  const storageFailure = useAppSelector(({ drafts }) => drafts.storageFailure);

  const save = useAction(t('The job was not saved. What you typed is still here.'), async () => {
    try {
      const flaw = await dispatch(saveDraft(controls.kind));
      if (flaw) showFlaw(flaw);
      else onSaved();
    } catch (error) {
      if (failureOf(error).code !== 'free_limit') throw error;
      navigation.navigate('Premium');
    }
  });

  const steps: Record<IntakeStep, ReactNode> = {
    customer: <CustomerStep />,
    device: <DeviceStep choosing={choosingDevice} />,
    photos: <PhotosStep />,
    checklist: <ChecklistStep />,
  };

  return (
    <IntakeContext value={controls}>
      <ShowErrorsContext value={showsErrors}>
        <FromRecords>
          <Screen
            title={title}
            subject={isShort && step !== 'customer' && <DeviceLine onUnfold={() => setUnfoldings(unfoldings + 1)} />}
            actions={actions}
            pinned={
              <>
                <StepBar step={step} />
                {step === 'device' && !opening.editing && !isShort && <CustomerStanding />}
              </>
            }
            contentKey={step + unfoldings}
            footer={<IntakeFooter step={step} onSave={save} />}
          >
            {storageFailure && (
              <Notice
                tone="danger"
                text={t('This draft would not survive a restart. {storageFailure}', { storageFailure })}
              />
            )}
            {steps[step]}
          </Screen>
        </FromRecords>
      </ShowErrorsContext>
    </IntakeContext>
  );
}
