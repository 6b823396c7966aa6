import {
  eachDay,
  SECOND,
  weekdayOf,
  type DayRange,
} from "@picture-steps/core/days";
import type { Instruction } from "@picture-steps/core/records";
import { compact, uniq } from "es-toolkit";
import { useFormats } from "@/context/clock";
import { useOwner } from "@/context/owner";
import { usePlanner } from "@/context/planner";
import { readAgenda } from "@/db/agenda";
import { listSurveyResults } from "@/db/answers";
import { creditsOf } from "@/db/community-photos";
import { summariseInstructions } from "@/db/instructions";
import { findPictures } from "@/db/pictures";
import { listRuns } from "@/db/runs";
import { t } from "@/i18n/i18n";
import {
  instructionPage,
  weekPage,
  type PaperPicture,
} from "@/utils/paper/pages";
import { runsTable } from "@/utils/paper/runs-table";
import { durationWords } from "@/utils/words";

export type Paper = {
  week: (range: DayRange) => Promise<string>;
  instruction: (instruction: Instruction) => Promise<string>;
  shareRuns: () => Promise<void>;
};

export function usePaper(): Paper {
  const { database, folder, services } = usePlanner();
  const owner = useOwner();
  const formats = useFormats();
  const name = owner.account.displayName;

  async function printablePictures(
    holders: { pictureId: string | null }[]
  ): Promise<Map<string | null, PaperPicture>> {
    const ids = compact(uniq(holders.map(({ pictureId }) => pictureId)));
    const credits = await database.read((db) => creditsOf(db, ids));
    const found = new Map<string | null, PaperPicture>();
    for (const { id, localPath } of await database.read((db) =>
      findPictures(db, owner.id, ids)
    )) {
      if (!localPath) continue;
      const source = await folder.printable(localPath);
      found.set(id, { source, credit: credits.get(id) });
    }
    return found;
  }

  return {
    async week(range) {
      const items = await database.read((db) => readAgenda(db, owner, range));
      const pictures = await printablePictures(items);
      const days = eachDay(range).map((day) => ({
        name: formats.weekday(weekdayOf(day)),
        date: formats.dayOfMonth(day),
        tiles: items
          .filter((item) => item.day === day)
          .map((item) => ({
            picture: pictures.get(item.pictureId),
            text: item.details.title,
            note: formats.time(item.startsAt, owner.tz),
            isCancelled: item.cancelled,
          })),
      }));
      return weekPage(t("paper.weekOf", { name }), days);
    },
    async instruction({ title, steps }) {
      const pictures = await printablePictures(steps);
      return instructionPage(
        title,
        steps.map(({ pictureId, text, durationSec }) => ({
          picture: pictures.get(pictureId),
          text,
          note: durationSec ? durationWords(durationSec * SECOND) : "",
        }))
      );
    },
    async shareRuns() {
      const report = await database.read(async (db) => ({
        runs: await listRuns(db, owner.id),
        results: await listSurveyResults(db, owner.id),
        titles: new Map(
          (await summariseInstructions(db, owner.id)).map(({ id, title }) => [
            id,
            title,
          ])
        ),
      }));
      await services.documents.shareFile({
        name: `${t("paper.runsOf", { name })}.csv`,
        mimeType: "text/csv",
        content: runsTable(report, owner.tz, services.system.now()),
      });
    },
  };
}
