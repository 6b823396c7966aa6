import type { Documents, SharedFile } from "@/services/system";

const FRAME_ID = "printed-page";

/** The frame stays until the next print, because removing it would close the dialog. */
async function print(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement("iframe");
  Object.assign(frame, { id: FRAME_ID, hidden: true, srcdoc: html });
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

async function download({
  name,
  mimeType,
  content,
}: SharedFile): Promise<void> {
  const file = new Response(content, { headers: { "Content-Type": mimeType } });
  const link = document.createElement("a");
  link.download = name;
  link.href = URL.createObjectURL(await file.blob());
  link.click();
  URL.revokeObjectURL(link.href);
}

export const documents: Documents = {
  print,
  sharePage: (name, html) =>
    download({ name: `${name}.html`, mimeType: "text/html", content: html }),
  shareFile: download,
};
