export { countAbsentPhotos, getPhotoAbsence, receivePhotos } from './backup/absentPhotos';
export { abandonBackup, type Attempt, beginBackup, knowsBackup } from './backup/backupRecords';
export { type BackupState, isBackupDue, isBackupOld, roomOf } from './backup/backupRules';
export { countJobs, getBackupState, markRoomSeen, setDailyBackup } from './backup/backupState';
export { backUpShop, type ShopTools } from './backup/backUpShop';
export { watchForChanges } from './backup/changes';
export type { Manifest } from './backup/contents';
export { openBackup } from './backup/readBackup';
export { type StagedRestore, stageRestore } from './backup/stageRestore';
export { correctCustomer } from './correctCustomer';
export { type CustomerListing, deleteCustomer, findCustomers, getCustomer, listCustomers } from './customers';
export { getDashboard } from './dashboard';
export { type Database, openDatabase } from './database/database';
export type { SqlDriver, SqlParam } from './database/driver';
export type { Operation } from './database/operation';
export { type DayRow, getDayMoney, getTakenToday } from './dayMoney';
export { getDrafts, storeDrafts } from './drafts';
export { countExportedRows, getExportedJobs, getExportedPayments } from './exportRows';
export { getFrequentBrands, getFrequentItems, getFrequentModels, getFrequentProblems } from './habits';
export { type CustomerHistory, getCustomerHistory, getImeiHistory } from './history';
export { getCompanions } from './jobs/companions';
export { type Contact, logContact } from './jobs/contact';
export { amendJob } from './jobs/amendJob';
export { correctIntake, deleteJob } from './jobs/correctJob';
export { answerApproval, setEstimate } from './jobs/estimate';
export { handOver } from './jobs/handover';
export { type JobQuery, listJobs } from './jobs/listJobs';
export { moveLockFromProblem } from './jobs/lockInProblem';
export { getLock } from './jobs/locks';
export { addPayment, giveRefund, removePayment } from './jobs/money';
export { type Reach, setReach } from './jobs/reach';
export { findJobByNumber, getJob } from './jobs/selectJob';
export { saveJob } from './jobs/saveJob';
export { changeStatus } from './jobs/status';
export { matchPeopleByName, matchPeopleByNumber, type PersonMatch } from './matches';
export { getMessageEdits, storeMessageEdits } from './messageEdits';
export { reservePhoto, sweepLooseFiles } from './photoFiles';
export { getJobsLeft } from './premium/entitlement';
export { getPremium, type HeldCode, type Premium, type Purchase } from './premium/getPremium';
export {
  addPurchase,
  getUnsettledPurchases,
  movePurchase,
  putAwayPurchase,
  settlePurchases,
} from './premium/purchases';
export {
  adoptRecoveryCode,
  ensureRecoveryCode,
  forgetRecoveryCode,
  getRecoveryCodes,
  type Standing,
} from './premium/recoveryCodes';
export { getLastPrice, getUsualAdvances } from './prices';
export { createQueue } from './queue';
export type { Notifier } from './reminders';
export { getShop, setTemplate, setUpShop, updateShop } from './shop';
export { countToTell, type DueReminder, listToTell } from './toTell';
export { getUsual, type Usual } from './usual';
