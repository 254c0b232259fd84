import { parse } from "papaparse";
import { useEffect, useState, type ReactElement } from "react";

const SHOWN_ROWS = 30;
const READ_BYTES = 256_000;

export function CsvPreview({ file }: { file: File }): ReactElement {
  const [[header = [], ...rows], setTable] = useState<string[][]>([]);

  useEffect(() => {
    void file
      .slice(0, READ_BYTES)
      .text()
      .then((text) => parse<string[]>(text, { preview: SHOWN_ROWS + 1, skipEmptyLines: true }))
      .then(({ data }) => setTable(data));
  }, [file]);

  return (
    <div className="rig-table" tabIndex={0}>
      <table>
        {rows.length === SHOWN_ROWS && <caption>The first {SHOWN_ROWS} rows</caption>}
        <thead>
          <tr>
            {header.map((cell, column) => (
              <th key={column}>{cell}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr key={index}>
              {row.map((cell, column) => (
                <td key={column}>{cell}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
