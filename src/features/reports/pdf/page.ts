import type { Moment, ReportOrder } from "../types";
import { COLUMN_GAP_PT, escaped, linesBox } from "./layout/boxes";
import { stencil } from "./layout/fields";
import { shortened } from "./layout/lines";
import { widestPt, type TypeName } from "./layout/type";
import { frameOf } from "./paper";
import { stampPhrase } from "./times";

/** `topic` names the pile that the page belongs to. */
export type PageBody = { html: string; topic: string };

export const LOGO_WIDTH_PT = 90;

const line = (type: TypeName, content: string, classes?: string): string =>
  linesBox(type, [content], classes).html;

const titleOf = ({ wording }: ReportOrder): string => stencil(wording.t("reports.documentTitle"));

/** The company's name as far as the head of a page has room for it. */
export function headName(order: ReportOrder): string {
  const { companyName, companyLogo } = order.company;
  const takenPt = widestPt(titleOf(order), "label") + (companyLogo ? LOGO_WIDTH_PT : 0);
  const roomPt = frameOf(order.paper).widthPt - takenPt - 2 * COLUMN_GAP_PT;
  return shortened(companyName ?? "", "company", roomPt);
}

/** Gives each page its head, and its foot with the page's number. */
export function framePages(order: ReportOrder, made: Moment, bodies: readonly PageBody[]): string {
  const { job, company, paper } = order;
  const { t, formats } = order.wording;
  const title = titleOf(order);
  // Without a company, the report's title takes its place.
  const name = line("company", headName(order) || t("reports.documentTitle"));
  const logo = company.companyLogo ? `<img alt="" src="${escaped(company.companyLogo)}">` : "";
  const origin = t("reports.made", { time: stampPhrase(formats, made, "minute") });
  const numberOf = (page: number): string => t("reports.pageOf", { page, total: bodies.length });
  const jobRoomPt =
    frameOf(paper).widthPt -
    widestPt(origin + numberOf(bodies.length), "small") -
    2 * COLUMN_GAP_PT;
  const jobName = shortened(
    [job.name, job.jobNumber].filter(Boolean).join(" · "),
    "small",
    jobRoomPt,
  );

  const pages = bodies.map(({ html, topic }, index) => {
    const corner =
      line("label", company.companyName ? title : "") +
      line("strong", shortened(topic, "strong", widestPt(title, "label")));
    const head = `${index === 0 ? logo : ""}${name}<div class="right">${corner}</div>`;
    const foot = [jobName, origin, numberOf(index + 1)].map((part) => line("small", part, "soft"));
    return `<article><header>${head}</header><main>${html}</main><footer>${foot.join("")}</footer></article>`;
  });
  return pages.join("\n");
}
