/** A report that was not made for a reason of its own, rather than a fault of the phone. */
export class ReportRefusal extends Error {
  constructor(readonly reason: "cancelled" | "pilesChanged") {
    super(`The report was not made: ${reason}`);
  }
}
