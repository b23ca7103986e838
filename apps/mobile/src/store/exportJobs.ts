import type { Cell, WorksheetWriter } from '@cj-tech-master/excelts/browser';
import { format } from 'date-fns/format';

import { countExportedRows, getExportedJobs, getExportedPayments, type Operation } from '@parchi/records';
import { JOB_COLUMNS, PAYMENT_COLUMNS, type SheetColumn, t } from '@parchi/rules';

import { createExportFile, loadExcel } from '../device/sharing/workbookFile';

import type { Thunk } from './store';

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A stream into the file that keeps its first failure for `check`, since the writer would wait for ever on one. */
function streamInto(append: (bytes: Uint8Array<ArrayBuffer>) => void) {
  let failure: { error: unknown } | undefined;
  function write(bytes: Uint8Array) {
    try {
      if (!failure) append(bytes.slice());
    } catch (error) {
      failure = { error };
    }
  }
  function check() {
    if (failure) throw failure.error;
  }
  return { stream: new WritableStream({ write }), check };
}

/** Writes a sheet's titles, and gives the way to add a page of rows. */
function startSheet<Row>(sheet: WorksheetWriter, columns: SheetColumn<Row>[]) {
  const styles = columns.map(({ format: numFmt }) => (numFmt ? { numFmt } : {}));
  sheet.columns = columns.map(({ width }, at) => ({ width, style: styles[at] }));
  const titles = sheet.addRow(columns.map(({ title }) => t(title)));
  titles.font = { bold: true };
  titles.commit();

  return (rows: Row[]) => {
    // Held back and then sent as one, since the writer would compress each row by itself.
    sheet.stream.pause();
    for (const row of rows) {
      const added = sheet.addRow(columns.map(({ cell }) => cell(row) ?? undefined));
      // The writer works a style out anew for each object that it has not seen.
      added.eachCell((cell: Cell, column: number) => void (cell.style = styles[column - 1] ?? {}));
      added.commit();
    }
    sheet.stream.resume();
    sheet.stream.write(sheet.stream.read());
  };
}

/** Writes every job and payment to a workbook, a page at a time, and hands it to the share sheet or as a download. */
export const exportJobs =
  (onProgress: (fraction: number) => void, signal: AbortSignal): Thunk =>
  async (_dispatch, _getState, { database }) => {
    const [{ WorkbookWriter }, total] = await Promise.all([loadExcel(), countExportedRows(database)]);
    const file = createExportFile(`parchi-${format(Date.now(), 'yyyy-MM-dd')}.xlsx`, XLSX);
    const { stream, check } = streamInto(file.append);
    const workbook = new WorkbookWriter({ stream, useStyles: true, creator: 'Parchi', lastModifiedBy: 'Parchi' });
    let written = 0;

    async function addSheet<Row>(
      name: string,
      columns: SheetColumn<Row>[],
      read: Operation<number, (Row & { key: number })[]>,
    ) {
      const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
      const addRows = startSheet(sheet, columns);
      for (let rows = await read(database, -1); rows.length > 0 && !signal.aborted;) {
        addRows(rows);
        // In whole per cent, so that most pages draw nothing.
        onProgress(Math.min(100, Math.floor((100 * (written += rows.length)) / total)) / 100);
        rows = await read(database, rows.at(-1)?.key ?? 0);
        check();
      }
      sheet.commit();
    }

    try {
      await addSheet(t('Jobs'), JOB_COLUMNS, getExportedJobs);
      await addSheet(t('Payments'), PAYMENT_COLUMNS, getExportedPayments);
      await workbook.commit();
      check();
    } catch (error) {
      file.discard();
      throw error;
    }
    return signal.aborted ? file.discard() : file.handOver();
  };
