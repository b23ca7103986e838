// By name, since `export *` would run every module at the start.
export { CHECKLIST_NAMES, DEVICE_KINDS, type DeviceKind, kindOfDevice } from './checklist/deviceKind';
export { deviceKindOf, type DraftCheck, draftChecks, leftByRestOk, marksAtOdds, restOf } from './checklist/draftChecks';
export {
  BUILT_IN_CHECKLISTS,
  type CheckId,
  checkLabel,
  itemOf,
  keyed,
  parseStoredChecklists,
  parseStoredItems,
} from './checklist/items';
export { itemsLabelled } from './checklist/labels';
export { checklistFields, parseChecklists, typedChecklists } from './checklist/labelsForm';
export { chooseChecklist, followChecklists, markItems, markRestOk, tapProblem, undoRestOk } from './checklist/marking';
export { inState, listFaults, summariseChecklist, untestableReason, withMarks } from './checklist/summary';
export { type CustomerDetails, parseCustomer } from './customer';
export { daysAfter, formatDate, formatDateTime, formatDay, lastMidnight, midnightAfter } from './dates';
export { errorLogWith, isStorageFull } from './errors';
export {
  getLocale,
  type Locale,
  LOCALE_NAMES,
  LOCALES,
  type Message,
  msg,
  reworded,
  setLocale,
  t,
  translate,
  translated,
} from './i18n/translate';
export { DIRECTION_CONTROLS } from './input/direction';
export { defineForm, type FormErrors, type ParsedForm, parserOf, refusing, typedAs } from './input/form';
export {
  handsetKey,
  identifiesDevice,
  imeisInCode,
  parseImei,
  passesLuhn,
  serialsInCode,
  twoImeisIn,
  TYPE_CODE_DIGITS,
} from './input/imei';
export { amountAsTyped, assertPaise, formatMoney, MAX_AMOUNT, parsePaymentAmount } from './input/money';
export { paymentDateWarning } from './input/paymentDate';
export { formatPhone, INDIA, parsePhone, phoneFragment } from './input/phone';
export { foldText, plainText, TEXT_LIMITS } from './input/text';
export { parseShopPhone, phoneOf, secondPhoneOf, writtenPhoneIn } from './input/writtenPhone';
export { changeDraft, type DraftChanges } from './intake/changeDraft';
export {
  anotherDeviceOf,
  chooseBrand,
  chooseCustomer,
  chooseDevice,
  chooseSameImei,
  chooseWarranty,
  draftFor,
  dropWarranty,
} from './intake/choices';
export { changesJob, correctionsTo, describeCorrection, fieldCorrections } from './intake/corrections';
export {
  blankDraft,
  draftFields,
  draftOfJob,
  type IntakeDraft,
  isBlankDraft,
  parseStoredDraft,
  type PhotoTarget,
  resumeCorrection,
  type TextField,
} from './intake/draft';
export { briefProblem, describeEarlierJob } from './intake/earlierJob';
export { INTAKE_STEPS, type IntakeStep } from './intake/field';
export { INTAKE_FIELDS } from './intake/fields';
export {
  COLUMN_FIELDS,
  type IntakeField,
  type IntakeValues,
  isSameValue,
  JOB_FIELDS,
  type JobFields,
  type SearchedFields,
  jobFieldsOf,
} from './intake/fieldValues';
export {
  amountsOfDraft,
  type Intake,
  type IntakeFlaw,
  type IntakeInput,
  parseFaultNote,
  parseIntake,
} from './intake/parseIntake';
export {
  devicesOf,
  jobsOnDevice,
  jobsOnHandset,
  knownFrom,
  PAST_JOB_COLUMNS,
  type PastJob,
  peopleOn,
  personNamed,
} from './intake/people';
export { advanceOffers, type EarlierPrice, formatRupees, lastPriceOf } from './intake/prices';
export { chipWorthyProblems, problemChips, problemIn, problemKey, problemKeys, repairKey } from './intake/problems';
export { modelSuggester, QUICK_BRANDS, suggestBrands } from './intake/suggestions';
export { type Approval, approvalOf, describeAnswer, findingOf } from './job/approval';
export { amountDue, type Balance, balanceOf, formatBalance, formatEstimate, priceLabel, sumOf } from './job/balance';
export { type Takings, takingsOf } from './job/dayMoney';
export { compactKey, deviceKey, deviceName, deviceTitle } from './job/device';
export { type JobEvent, type LogEntry, parseStoredEvent, type StoredEvent } from './job/events';
export { type JobFilter } from './job/filters';
export { formatJobNumber, MAX_PREFIX_LENGTH, parseJobNumber } from './job/jobNumber';
export { lastNumberParser } from './job/lastNumberGiven';
export { describeLogEntry, lastChangeOf } from './job/log';
export { amountParser, cancellingForm, estimateForm, handoverForm, paymentForm, standingAt } from './job/moneyForms';
export {
  afterMoney,
  amountToSettle,
  describePayment,
  type Direction,
  isRefund,
  type PaymentFacts,
  paymentKinds,
  priceToMatch,
  refundObjection,
  removalObjection,
  signedAmount,
} from './job/payments';
export {
  awaitsReturn,
  awaitsTelling,
  canMove,
  deviceHasLeft,
  isOpen,
  isStepBack,
  OPEN_STATUSES,
  statusRoute,
  UNCOLLECTED_AFTER_DAYS,
} from './job/status';
export { describeWarranty, isUnderWarranty, parseWarranty, warrantyEnd } from './job/warranty';
export { jobCardHtml } from './jobCard';
export { CARD_PAGE } from './jobCard/styles';
export { CHECK_LABELS, LANGUAGE_LABELS, METHOD_LABELS, SLOT_LABELS, STAGE_LABELS, STEP_LABELS } from './labels';
export {
  defaultTemplate,
  encodeMessage,
  parseMessage,
  renderMessage,
  templateOf,
  writtenTemplate,
} from './messages/compose';
export { describeStale, editTo, type MessageEdit, messageText, parseStoredEdit } from './messages/edits';
export { exampleJob } from './messages/example';
export { callsFor, fittingMessage, messageKindsFor, offeredMessage, tellsStatus } from './messages/offer';
export { doubtAboutRecipient, recipientOf, shownRecipientOf } from './messages/recipient';
export {
  describeReminder,
  type Reminder,
  type ReminderFacts,
  type ReminderKind,
  remindersOf,
} from './messages/reminders';
export { parseStoredTemplates, parseTemplate, PLACEHOLDERS } from './messages/template';
export { languageOf, type Occasion } from './messages/together';
export {
  CHECK_STATES,
  type ChecklistEntry,
  type CheckState,
  type Customer,
  type Device,
  type Entitlement,
  type Instant,
  type Job,
  type JobAmounts,
  type JobSummary,
  type LabelledCheck,
  type Language,
  LANGUAGES,
  MESSAGE_KINDS,
  type MessageChannel,
  type MessageKind,
  type NewPayment,
  type Paise,
  type Payment,
  PAYMENT_METHODS,
  type PaymentMethod,
  type Photo,
  PHOTO_SLOTS,
  type PhotoSlot,
  type Shop,
  type ShopDetails,
  STAGES,
  type Status,
  STATUSES,
} from './model';
export { endsSoon, FEW_JOBS_LEFT, FREE_JOB_LIMIT, hasPremium, jobsLeft } from './plan';
export { Refusal } from './refusal';
export { dayParser, isLate, isUnfinished } from './register/days';
export { COMMON_ITEMS, itemForm, itemLabel, itemNamed, listItems } from './register/leftItems';
export {
  drawnTo,
  type Lock,
  type LockEntry,
  lockForm,
  lockFromForm,
  parseStoredLock,
  typedLock,
  withDot,
} from './register/lock';
export { lockInProblem, showsLock } from './register/lockInProblem';
export { remembering } from './remembering';
export { nameEntry, SEARCHED_COLUMNS, searchEntry, type SearchEntry } from './search/entry';
export { isSearch, type Needle, parseSearch, type SearchWord } from './search/parseSearch';
export { newShop, parseShopDetails, termsShown } from './shop';
export { type ExportedJob, type ExportedPayment, JOB_COLUMNS, PAYMENT_COLUMNS, type SheetColumn } from './workbook';
