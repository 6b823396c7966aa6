import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { instructionPage, weekPage } from "@/utils/paper/pages";
import { runsTable } from "@/utils/paper/runs-table";
import { aRun, at, HELSINKI } from "./support";

describe("the table of runs", () => {
  const run = aRun({
    state: "completed",
    occurrenceDate: "2027-01-04",
    finishedAt: "2027-01-04T22:10:00Z",
    lastStepIndex: 2,
  });
  const table = (title, answers, runs = [run]) =>
    runsTable(
      {
        runs,
        results: [{ runId: run.id, answers }],
        titles: new Map([[run.instructionId, title]]),
      },
      HELSINKI,
      at("2027-01-07")
    );
  const rows = (csv) => Papa.parse(csv, { delimiter: "," }).data.slice(1);
  function cellsFor(text) {
    const [row] = rows(table(text, [{ prompt: text, value: text }]));
    return [row[0], ...row.slice(-2)];
  }

  test("is marked as UTF-8 and has a row for each answer, in the owner's time", () => {
    const csv = table("Tea", [
      { prompt: "Good?", value: "yes" },
      { prompt: "Why?", value: "Warm" },
    ]);
    const cells = [
      "Tea",
      "2027-01-04",
      "2027-01-04 08:00",
      "2027-01-05 00:10",
      "Finished",
      "3",
    ];
    expect(csv.startsWith('\uFEFF"Instruction",')).toBe(true);
    expect(rows(csv)).toEqual([
      [...cells, "Good?", "yes"],
      [...cells, "Why?", "Warm"],
    ]);
  });

  test("has a whole row for a run without answers", () => {
    expect(
      rows(table("Tea", [], [run, aRun()])).map((row) => row.slice(5))
    ).toEqual([
      ["3", "", ""],
      ["1", "", ""],
    ]);
  });

  test.each([
    "=1+1",
    "+358 40",
    "-ok",
    "@home",
    "\t=1",
    "＝1+1",
    "007",
    "1/2",
    "1e5",
    "8:30",
    "5 pm",
    "50%",
    "5 €",
    "March 3",
    "3-Mar",
    "true",
    "#N/A",
  ])("keeps a spreadsheet from converting %j", (text) => {
    expect(cellsFor(text)).toEqual(Array(3).fill(`'${text}`));
  });

  test.each(['Tea, "hot"\nand; milk', "お茶 🍵", "2 tablets", "May", "a=b"])(
    "leaves %j as it is",
    (text) => {
      expect(cellsFor(text)).toEqual(Array(3).fill(text));
    }
  );
});

describe("printed pages", () => {
  const text = `"></title><b>Tom & Åsa's`;
  const escaped = "&quot;&gt;&lt;/title&gt;&lt;b&gt;Tom &amp; Åsa&#39;s";
  const tile = { picture: { source: text, credit: text }, text, note: text };
  const plain = (text, fields) => ({ text, note: "", ...fields });

  test.each([
    ["week", weekPage(text, [{ name: text, date: text, tiles: [tile] }]), 8],
    ["instruction", instructionPage(text, [tile]), 6],
  ])("keep all that was typed as text on the %s page", (_, html, places) => {
    expect(html).not.toContain("<b>");
    expect(html.split(escaped)).toHaveLength(places + 1);
  });

  test("number the steps, and draw no picture for a step without one", () => {
    const html = instructionPage("Tea", [
      plain("Boil", { picture: { source: "data:image/png;base64,AA" } }),
      plain("Pour"),
    ]);
    expect(html).toMatch(/>1<.*<img.*Boil.*>2<.*Pour/);
    expect(html.match(/<img/g)).toHaveLength(1);
  });

  test("cross out only what is cancelled", () => {
    const html = weekPage("Week", [
      {
        name: "Tuesday",
        date: "5 Jan",
        tiles: [plain("Lunch"), plain("Swim", { isCancelled: true })],
      },
    ]);
    expect(html).toMatch(/class="tile">.*Lunch.*class="tile cancelled">.*Swim/);
  });
});
