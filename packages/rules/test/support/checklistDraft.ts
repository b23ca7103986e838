import { blankDraft, checkLabel, draftChecks, inState, markItems, tapProblem } from '../../src';

/** A draft that is worked on as the screens do it. */
export class Counter {
  constructor(public draft = { ...blankDraft('job'), phone: '9876543210', name: 'Asha' }) {}

  set(changes) {
    this.draft = { ...this.draft, ...changes };
    return this;
  }

  apply = (rule, ...details) => this.set(rule(this.draft, ...details));
  tap = (...chips: string[]) => chips.reduce((counter, chip) => counter.apply(tapProblem, chip), this);
  row = (label: string) => draftChecks(this.draft).find((check) => checkLabel(check) === label);
  mark = (label: string, state: string, note = '') => this.apply(markItems, [this.row(label).key], { state, note });
  labelsIn = (state) => inState(draftChecks(this.draft), state).map((check) => checkLabel(check));
}
