import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { idSchema } from '@waypact/core';

import { ConfigurationError, parseConfig, runEntryPoint, storageConfigSchema } from '../config';
import { openDatabase } from '../db/client';
import {
  closeReport,
  findReport,
  listReportImages,
  listReports,
  type OperatorContext,
  removeReportedContent,
} from '../services/moderation';
import type { ReportRow } from '../services/reports';

const USAGE = `Usage: npm run reports -- <command>
  list [all]                          List the open reports, or all of them
  show <reportId> [outputDirectory]   Print a report with its copy of the content, and save its images
  close <reportId>                    Close a report and leave the content
  remove <reportId>                   Remove the content and close every report about it`;

// `console.table` and `console.dir` escape control characters, so users' text cannot drive the terminal.
async function printReports(context: OperatorContext, includesClosed: boolean): Promise<void> {
  const rows = await listReports(context, includesClosed);
  if (rows.length === 0) console.log('No reports.');
  else console.table(rows, ['id', 'createdAt', 'targetType', 'targetName', 'reason', 'closedAt']);
}

async function printReport(context: OperatorContext, report: ReportRow, outputDirectory?: string): Promise<void> {
  const images = await listReportImages(context, report.id);
  console.dir({ ...report, imageCount: images.length }, { depth: null, maxArrayLength: null });
  if (!outputDirectory) return;
  await mkdir(outputDirectory, { recursive: true });
  for (const { key, image } of images) {
    const filePath = path.resolve(outputDirectory, `${key}.jpg`);
    await writeFile(filePath, image);
    console.log(`Saved ${filePath}`);
  }
}

async function getReport(context: OperatorContext, reportId: string | undefined): Promise<ReportRow> {
  const { data: id } = idSchema.safeParse(reportId);
  const report = id && (await findReport(context, id));
  if (!report) throw new ConfigurationError(reportId ? `reportId=${reportId} is unknown` : USAGE);
  return report;
}

const COMMANDS = new Map<string, (context: OperatorContext, ...parameters: string[]) => Promise<void>>([
  ['list', (context, filter) => printReports(context, filter === 'all')],
  [
    'show',
    async (context, reportId, outputDirectory) =>
      printReport(context, await getReport(context, reportId), outputDirectory),
  ],
  [
    'close',
    async (context, reportId) => {
      await closeReport(context, (await getReport(context, reportId)).id);
      console.log(`Closed report ${reportId}.`);
    },
  ],
  [
    'remove',
    async (context, reportId) => {
      const report = await getReport(context, reportId);
      const closedCount = await removeReportedContent(context, report);
      console.log(`Removed the content of ${report.targetType} ${report.targetId}. Reports closed: ${closedCount}.`);
    },
  ],
]);

await runEntryPoint(async () => {
  const [commandName = '', ...parameters] = process.argv.slice(2);
  const runCommand = COMMANDS.get(commandName);
  if (!runCommand) throw new ConfigurationError(USAGE);
  const db = await openDatabase(
    parseConfig(storageConfigSchema.pick({ DATABASE_URL: true }), process.env).DATABASE_URL,
  );
  await runCommand({ db, clock: { getTime: () => new Date() } }, ...parameters).finally(() => db.$client.end());
});
