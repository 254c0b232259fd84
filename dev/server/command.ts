/** Runs a command so that any way of stopping it reaches its "exit" handlers. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => process.exit(0));

  // npm passes a signal to its shell, which may die without passing it on.
  const parent = process.ppid;
  setInterval(() => process.ppid === parent || process.exit(0), 200).unref();

  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
