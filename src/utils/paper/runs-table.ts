import type { Answer, Run } from "@picture-steps/core/records";
import { runStateAt } from "@picture-steps/core/runs";
import { inPlainDigits } from "@picture-steps/core/typing";
import { toLocal } from "@picture-steps/core/zones";
import { groupBy } from "es-toolkit";
import Papa from "papaparse";
import { t } from "@/i18n/i18n";

const columns = [
  "instruction",
  "plannedDay",
  "started",
  "finished",
  "result",
  "lastStep",
  "question",
  "answer",
] as const;

/** What a spreadsheet takes for a formula, a truth value or error, a number, a time or a date. */
const notKeptAsText = [
  /^[=+\-@]/,
  /^(true|false|#n\/a|#\S+[!?])$/i,
  /^(?=.*\d)[\d\s.,:/%$€£()e+-]+([ap]m?)?$/i,
  /^(?=.*\d)[\d\s./-]*(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*[\d\s.,/-]*$/i,
];

function asText(typed: string): string {
  const plain = inPlainDigits(typed);
  return notKeptAsText.some((kind) => kind.test(plain)) ? `'${typed}` : typed;
}

export type RunsReport = {
  runs: Run[];
  results: Pick<Answer, "runId" | "answers">[];
  /** By instruction id. */
  titles: Map<string, string>;
};

/** One CSV row for each answer, or for a run that has none. */
export function runsTable(
  { runs, results, titles }: RunsReport,
  tz: string,
  now: number
): string {
  const resultsByRun = groupBy(results, ({ runId }) => runId);
  const clock = (instant: string | null): string =>
    instant ? toLocal(Date.parse(instant), tz).replace("T", " ") : "";
  const data = runs.flatMap((run) => {
    const cells = [
      asText(titles.get(run.instructionId) ?? ""),
      run.occurrenceDate,
      clock(run.startedAt),
      clock(run.finishedAt),
      t(`progress.${runStateAt(run, now)}`),
      run.lastStepIndex + 1,
    ];
    const answers = (resultsByRun[run.id] ?? []).flatMap(
      (result) => result.answers
    );
    if (answers.length === 0) return [[...cells, "", ""]];
    return answers.map(({ prompt, value }) => [
      ...cells,
      asText(prompt),
      asText(value),
    ]);
  });
  // The mark tells Excel that the file is UTF-8.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(
      { fields: columns.map((column) => t(`paper.columns.${column}`)), data },
      { quotes: true }
    )
  );
}
