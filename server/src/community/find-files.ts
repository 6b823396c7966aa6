import { statSync } from "node:fs";
import { partition } from "es-toolkit";
import { globSync } from "tinyglobby";

/** Also the formats that cannot be read, so that those are refused and not just passed over. */
const pictureName =
  /\.(jpe?g|jfif|png|webp|svgz?|hei[cf]|avif|gif|tiff?|bmp)$/i;

/** Sorts what a folder holds at any depth, hidden files aside. Any other path is taken as a picture. */
export function findFiles(path: string): {
  pictures: string[];
  others: string[];
} {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory())
    return { pictures: [path], others: [] };
  const [pictures, others] = partition(
    globSync("**", { cwd: path, absolute: true }).sort(),
    (file) => pictureName.test(file)
  );
  return { pictures, others };
}
