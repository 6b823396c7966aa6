import { expectPicture } from "../support/calendar";
import { expect, test } from "../support/fixtures";
import { photo } from "../support/plans";
import {
  answer,
  button,
  checkbox,
  dialog,
  field,
  fill,
  openTab,
  pickFiles,
  radio,
  row,
  tap,
  text,
} from "../support/screen";

async function startInstruction(page) {
  await openTab(page, "Instructions");
  await tap(page, "Add instruction");
}

async function dragStep(page, from: number, to: number) {
  const handle = text(page, `Step ${from}`);
  const target = field(page, `Step ${to}`);
  await handle.hover();
  const resting = (await handle.boundingBox())!;
  await page.mouse.down();
  // A held card grows once it can be dragged.
  await expect
    .poll(async () => (await handle.boundingBox())!.width)
    .toBeGreaterThan(resting.width);
  // Until now the cards may have been sliding from an earlier move.
  const { y } = (await text(page, `Step ${to}`).boundingBox())!;
  const targetTop = (await target.boundingBox())!.y;
  await page.mouse.move(resting.x, y, { steps: 8 });
  await expect
    .poll(async () => Math.abs((await target.boundingBox())!.y - targetTop))
    .toBeGreaterThan(50);
  await page.mouse.up();
}

test("words, pictures and timers follow their step as it is moved, and leave with it", async ({
  server,
  openPhone,
}) => {
  const alex = await server.addAccount();
  const { page } = await openPhone(alex, {
    viewport: { width: 390, height: 1200 },
  });
  // Each photo is known by its width.
  const widths = { Wet: 301, Brush: 302, Rinse: 303 };
  async function expectSteps(...steps: string[]) {
    for (const [index, words] of steps.entries()) {
      const name = `Step ${index + 1}`;
      await expect(field(page, name)).toHaveValue(words);
      await expectPicture(
        button(page, `Change the picture: ${name}`),
        widths[words]
      );
    }
    await expect(field(page, `Step ${steps.length + 1}`)).toBeHidden();
  }

  await startInstruction(page);
  await pickFiles(
    page,
    "Steps from photos",
    await Promise.all(
      Object.values(widths).map((width) => photo("teal", width))
    )
  );
  await expect(field(page, "Step 3")).toBeVisible();
  await fill(page, {
    Title: "Teeth",
    "Step 1": "Wet",
    "Step 2": "Brush",
    "Step 3": "Rinse",
  });
  await expectSteps("Wet", "Brush", "Rinse");

  await tap(page, "Add timer, Step 2");
  await radio(page, "2 minutes").click();
  await tap(page, "Add timer, Step 3");
  await fill(page, { Minutes: "a few" });
  await tap(page, "Set timer");
  await expect(dialog(page)).toContainText("Type whole numbers");
  await fill(page, { Minutes: "1", Seconds: "15" });
  await answer(page, "Set timer");

  await tap(page, "Move down: Step 1");
  await expectSteps("Brush", "Wet", "Rinse");
  await dragStep(page, 3, 1);
  await expectSteps("Rinse", "Brush", "Wet");
  await tap(page, "Move up: Step 3");
  await expectSteps("Rinse", "Wet", "Brush");
  await tap(page, "Remove: Step 2");
  await answer(page, "Remove");
  await expectSteps("Rinse", "Brush");

  await page.setViewportSize({ width: 390, height: 600 });
  await tap(page, "Add step");
  await expect(field(page, "Step 3")).toBeFocused();
  await expect(field(page, "Step 3")).toBeInViewport();
  await tap(page, "Save");
  await expect(text(page, "Fill this in.")).toBeVisible();
  await tap(page, "Remove: Step 3");
  await tap(page, "Save");

  await expect(row(page, "Teeth")).toContainText("2 steps");
  await expectPicture(row(page, "Teeth"), widths.Rinse);
  await expect
    .poll(() => server.records(alex, "instruction"))
    .toMatchObject([
      {
        steps: [
          { text: "Rinse", durationSec: 75 },
          { text: "Brush", durationSec: 120 },
        ],
      },
    ]);
});

test("the picker explains denied permissions and files that are not pictures", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone(await server.addAccount(), {
    denied: ["camera", "gallery"],
  });
  const buffer = Buffer.from("Milk, eggs");
  const broken = { name: "broken.jpg", mimeType: "image/jpeg", buffer };
  const complaint = "That file is not a picture the app can read.";
  await startInstruction(page);

  await tap(page, "Add a picture: Step 1");
  await expect(button(page, "Camera")).toBeDisabled();
  await expect(dialog(page)).toContainText("not allowed to use the gallery");
  await tap(page, /not allowed to use the camera/);
  await checkbox(page, "Allow camera").check();
  await tap(page, "Back to the app");
  await expect(button(page, "Camera")).toBeEnabled();

  await pickFiles(page, "Gallery", {
    name: "list.txt",
    mimeType: "text/plain",
    buffer,
  });
  await expect(dialog(page)).toContainText(complaint);
  await pickFiles(page, "Gallery", await photo("teal"));
  await tap(page, "Change the picture: Step 1");
  await answer(page, "Remove the picture");

  await pickFiles(page, "Steps from photos", [
    await photo("red", 301),
    broken,
    await photo("blue", 302),
  ]);
  await expect(dialog(page)).toContainText(complaint);
  await answer(page, "OK");
  await expectPicture(button(page, "Change the picture: Step 1"), 301);
  await expectPicture(button(page, "Change the picture: Step 2"), 302);
});
