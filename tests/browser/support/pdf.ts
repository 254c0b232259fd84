import { getDocumentProxy, getResolvedPDFJS } from "unpdf";

// eslint-disable-next-line no-extend-native -- pdf.js needs it, and Node 20 lacks it
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, length) {
  return this.slice(0, length);
};

/** Each page's text on one line, its size in points, and the numbers in its longest drawn path. */
export async function readPdf(bytes: Buffer) {
  const { OPS } = await getResolvedPDFJS();
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const numbers = Array.from({ length: document.numPages }, (_, index) => index + 1);
  return Promise.all(
    numbers.map(async (number) => {
      const page = await document.getPage(number);
      const { items } = await page.getTextContent();
      const pieces = items.map((item) =>
        "str" in item ? item.str + (item.hasEOL ? " " : "") : "",
      );
      return {
        text: pieces.join("").replace(/\s+/g, " "),
        sizePt: page.view.slice(2).map(Math.round),
        async longestPath() {
          const { fnArray, argsArray } = await page.getOperatorList();
          const paths = argsArray.filter((_, index) => fnArray[index] === OPS.constructPath);
          return Math.max(...paths.map(([, [path]]) => path?.length ?? 0));
        },
      };
    }),
  );
}
