import { errorStatuses } from "@picture-steps/core/api/errors";
import { compact, groupBy } from "es-toolkit";
import { format } from "prettier";
import { z } from "zod";
import type { Route } from "./route-list";

type Shape = z.core.JSONSchema.JSONSchema;

const code = (text: unknown) => `\`${text}\``;

function table(head: string[], rows: string[][]) {
  return [head, head.map(() => "-"), ...rows]
    .map((cells) => `|${cells.join("|")}|`)
    .join("\n");
}

function bounds(min: number | undefined, max: number | undefined, unit = "") {
  if (max === undefined || max === Number.MAX_SAFE_INTEGER) return "";
  return ` (${min ? `${min} to` : "up to"} ${max}${unit})`;
}

function typeOf(shape: Shape): string {
  if (shape.anyOf) return shape.anyOf.map(typeOf).join(" or ");
  if (shape.enum ?? shape.const)
    return (shape.enum ?? [shape.const]).map(code).join(", ");
  if (shape.items)
    return `array of ${typeOf(shape.items as Shape)}${bounds(shape.minItems, shape.maxItems)}`;
  return (
    (shape.format ?? [shape.type ?? "any"].flat().join(" or ")) +
    bounds(shape.minLength, shape.maxLength, " characters") +
    bounds(shape.minimum, shape.maximum)
  );
}

function fieldRows(shape: Shape, path = ""): string[][] {
  if (shape.anyOf)
    return shape.anyOf.flatMap((option) => fieldRows(option, path));
  if (shape.items) return fieldRows(shape.items as Shape, `${path}[]`);
  return Object.entries(shape.properties ?? {}).flatMap(([name, field]) => {
    const fieldPath = path ? `${path}.${name}` : name;
    const optional = shape.required?.includes(name) ? "" : ", optional";
    return [
      [code(fieldPath), typeOf(field as Shape) + optional],
      ...fieldRows(field as Shape, fieldPath),
    ];
  });
}

/** The text of docs/api.md. */
export function apiReference(routes: Route[]) {
  const link = ({ name }: Route) =>
    `[${code(name)}](#${name
      .toLowerCase()
      .replace(" ", "-")
      .replace(/[^\w-]/g, "")})`;
  const firstUse = new Map<z.ZodType, Route>();

  function describe(
    label: string,
    schema: z.ZodType | undefined,
    route: Route
  ) {
    if (!schema) return null;
    const first = firstUse.get(schema);
    if (first) return `${label}: as for ${link(first)}.`;
    firstUse.set(schema, route);
    const shape = z.toJSONSchema(schema, { io: "input" });
    return (shape.anyOf ?? [shape])
      .map((option) => table([label, "Type"], fieldRows(option)))
      .join("\n\nor\n\n");
  }

  const byStatus = groupBy(
    Object.entries(errorStatuses),
    ([, status]) => status
  );
  const parts = [
    "# HTTP API",
    "`npm run docs:api` generates this page from the routes' schemas.",
    "Bodies and replies are JSON unless a route says otherwise. Routes that are not public need `Authorization: Bearer <accessToken>`. E-mail addresses and codes ignore letter case and surrounding spaces.",
    table(
      ["Route", "Purpose", "Public"],
      routes.map((route) => [
        link(route),
        route.schema.summary,
        route.isPublic ? "yes" : "",
      ])
    ),
    "## Errors",
    "An error's body is `{code, message}`. After `not_signed_in` a phone keeps its data. After `phone_signed_out`, which follows a sign-out from elsewhere or the account's deletion, it removes it. A request that has not arrived whole after five minutes gets a 408 without a `code`.",
    table(
      ["Status", "Codes"],
      Object.entries(byStatus).map(([status, codes]) => [
        status,
        codes.map(([name]) => code(name)).join(", "),
      ])
    ),
    "## Routes",
    ...routes.flatMap((route) => {
      const {
        summary,
        description = "",
        querystring,
        body,
        response,
      } = route.schema;
      return [
        `### ${route.name}`,
        `${summary}. ${description}`,
        describe("Query", querystring, route),
        describe("Body", body, route),
        response?.[204] ?
          "Reply: 204, with no body."
        : describe("Reply", response?.[200], route),
      ];
    }),
  ];
  return format(compact(parts).join("\n\n"), { parser: "markdown" });
}
