import "./sheet.css";

import { useCallback, type ReactElement } from "react";
import { useStore } from "zustand";

import { shownOutput } from "../standIns/outputs";
import { CsvPreview } from "./CsvPreview";

function sizeOf({ size }: File): string {
  return size < 1e6 ? `${Math.ceil(size / 1e3)} kB` : `${(size / 1e6).toFixed(1)} MB`;
}

/** Stands in for the share sheet and the mail composer. */
export function OutputSheet(): ReactElement | null {
  const output = useStore(shownOutput);
  const show = useCallback((dialog: HTMLDialogElement | null) => dialog?.showModal(), []);
  if (!output) return null;

  const { via, kind, file, url } = output;
  const title = via === "mail" ? "Mail composer" : "Share sheet";

  function forget(): void {
    URL.revokeObjectURL(url);
    shownOutput.setState(null);
  }

  return (
    <dialog ref={show} className="rig-ui rig-sheet" aria-label={title} onClose={forget}>
      <form method="dialog">
        <div>
          <h3>{title} · nothing leaves this computer</h3>
          <h2>
            {file.name} <small>{sizeOf(file)}</small>
          </h2>
        </div>
        <a className="rig-main" href={url} download={file.name}>
          Download
        </a>
        <button>Close</button>
      </form>
      {via === "mail" && (
        <dl>
          <dt>To</dt>
          <dd>{output.recipients?.join(", ") || "No recipient"}</dd>
          <dt>Subject</dt>
          <dd>{output.subject}</dd>
          <dt>Message</dt>
          <dd>{output.body}</dd>
          <dt>Attachment</dt>
          <dd>{file.name}</dd>
        </dl>
      )}
      {kind === "pdf" && <iframe title={file.name} src={`${url}#navpanes=0&view=FitH`} />}
      {kind === "csv" && <CsvPreview key={url} file={file} />}
    </dialog>
  );
}
